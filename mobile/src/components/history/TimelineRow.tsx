import type { Sport } from '@cantera/domain/catalog/enums';
import type { StatLine } from '@cantera/domain/history/replies';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCareerTexts } from '../../i18n/career';
import { palette, space } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { Marks } from './Marks';
import { StatRows } from './StatFigures';
import type { TimelineLine } from '@cantera/domain/history/timeline-lines';

const RAIL_WIDTH = 40;
const NESTED_EMBLEM = 28;

interface Props {
  line: TimelineLine;
  profileSport: Sport;
  /** The rail stops at the last line. */
  last: boolean;
  own: boolean;
  onPress?: () => void;
  onEditStats?: (line: StatLine) => void;
  /** A button beside the entry. */
  action?: ReactNode;
  /** Under the entry. */
  children?: ReactNode;
}

export function TimelineRow({
  line,
  profileSport,
  last,
  own,
  onPress,
  onEditStats,
  action,
  children,
}: Props): ReactElement {
  const t = useCareerTexts();
  const { entry, depth, stats } = line;
  const nested = depth > 0;
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {!nested && <Emblem entry={entry} size={RAIL_WIDTH} />}
        {(nested || !last) && (
          <View style={[styles.track, last && styles.trackEnd, !nested && styles.underEmblem]} />
        )}
        {nested && <View style={styles.branch} />}
      </View>
      <Column grow gap="sm" style={[styles.content, depth > 1 && styles.deeper]}>
        <Row gap="none" style={styles.top}>
          <Body {...(onPress && { onPress })} style={styles.body}>
            {nested && <Emblem entry={entry} size={NESTED_EMBLEM} />}
            {entry ? (
              <EntrySummary entry={entry} profileSport={profileSport} compact={nested}>
                {entry.kind !== 'qualification' && <Marks entry={entry} own={own} />}
              </EntrySummary>
            ) : (
              <Text variant="strong">{t('stats')}</Text>
            )}
          </Body>
          {action}
        </Row>
        {children}
        {stats.length > 0 && <StatRows lines={stats} profileSport={profileSport} onEdit={onEditStats} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  track: { flex: 1, width: 2, backgroundColor: palette.hairline },
  trackEnd: { maxHeight: NESTED_EMBLEM / 2 + 1 },
  underEmblem: { marginTop: space.xs },
  branch: {
    position: 'absolute',
    top: NESTED_EMBLEM / 2 - 1,
    left: RAIL_WIDTH / 2 + 1,
    right: -space.sm,
    height: 2,
    backgroundColor: palette.hairline,
  },
  content: { paddingBottom: space.md },
  deeper: { paddingLeft: space.lg },
  top: { alignItems: 'flex-start' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
