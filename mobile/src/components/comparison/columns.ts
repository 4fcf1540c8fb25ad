import { StyleSheet } from 'react-native';
import { palette, space, TOUCH_TARGET } from '../../theme';

/** The facts that a table compares, in order. */
export const FACTS = ['fit', 'age', 'height', 'side', 'lastClub', 'marks', 'distance'] as const;
export type Fact = (typeof FACTS)[number];

/** Each column's width, for the heading and the rows alike. */
export const columns = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  choice: { width: TOUCH_TARGET },
  name: { flexGrow: 5, flexBasis: 140, minWidth: 0 },
  fit: { flexGrow: 0.3, flexBasis: 46 },
  age: { flexGrow: 0.3, flexBasis: 36 },
  height: { flexGrow: 0.3, flexBasis: 52 },
  side: { flexGrow: 0.3, flexBasis: 68 },
  lastClub: { flexGrow: 2, flexBasis: 80, minWidth: 0 },
  marks: { flexGrow: 0.3, flexBasis: 48 },
  distance: { flexGrow: 0.3, flexBasis: 58 },
  below: { width: '100%' },
});
