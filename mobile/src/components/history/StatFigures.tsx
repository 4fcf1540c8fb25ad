import type { Sport } from '@cantera/domain/catalog/enums';
import type { StatLine } from '@cantera/domain/history/replies';
import { statLineKey } from '@cantera/domain/history/stat-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStatWording } from '../../hooks/useStatWording';
import { palette, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TilesProps {
  line: StatLine;
  title: string;
  /** How many figures to show. */
  most?: number;
}

/** One line of stats in large figures. */
export function StatTiles({ line, title, most }: TilesProps): ReactElement {
  const figures = useStatWording().figures(line).slice(0, most);
  return (
    <Column gap="xs">
      <Text variant="tag" ink="accentText">
        {title}
      </Text>
      <Row wrap gap="none" style={styles.tiles}>
        {figures.map(({ label, value, unit }) => (
          <View key={label} accessible style={styles.tile}>
            <Text variant="heading">
              {value}
              {unit ? <Text variant="caption" ink="muted">{` ${unit}`}</Text> : null}
            </Text>
            <Text variant="caption" ink="muted">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

interface RowsProps {
  lines: StatLine[];
  profileSport: Sport;
  onEdit?: (line: StatLine) => void;
}

/** A spell's stats, a line or two for each season, so that a long career stays short. */
export function StatRows({ lines, profileSport, onEdit }: RowsProps): ReactElement {
  const wording = useStatWording();
  const Line = onEdit ? Touchable : View;
  return (
    <View style={styles.box}>
      {lines.map((line, index) => (
        <Line
          key={statLineKey(line)}
          {...(onEdit && { onPress: () => onEdit(line) })}
          style={[styles.line, index > 0 && styles.divided]}
        >
          <Column grow gap="none">
            <Text variant="tag" ink="accentText">
              {wording.title(line, profileSport)}
            </Text>
            <Row wrap gap="none" style={styles.figures}>
              {wording.figures(line).map(({ label, inShort }) => (
                <Text key={label} variant="caption" ink="muted">
                  {label} <Text variant="label">{inShort}</Text>
                </Text>
              ))}
            </Row>
          </Column>
          {onEdit && <Icon name="pencil" size={14} ink="muted" />}
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start', rowGap: space.sm },
  tile: { width: '33.3%', minWidth: 76, paddingRight: space.xs },
  box: { paddingHorizontal: 12, borderRadius: radius.md, backgroundColor: palette.panel },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  figures: { columnGap: 12 },
});
