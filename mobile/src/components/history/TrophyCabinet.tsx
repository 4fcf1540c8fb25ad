import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEntryWording } from '../../hooks/useEntryWording';
import { palette, radius } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Emblem } from './Emblem';
import { Marks } from './Marks';
import { ShownInSteps } from './ShownInSteps';

/** The trophies among some entries. With `notes` for a club, which has no timeline to show them in. */
export function TrophyCabinet({
  entries,
  notes,
}: {
  entries: HistoryEntry[];
  notes?: boolean;
}): ReactElement {
  const wording = useEntryWording();
  const spellName = ({ spellId }: HistoryEntry): string | undefined =>
    entries.find(({ id }) => id === spellId)?.name;
  return (
    <ShownInSteps items={entries.filter(({ kind }) => kind === 'trophy')} first={6}>
      {(trophies) => (
        <Row wrap style={styles.shelves}>
          {trophies.map((trophy) => (
            <Column key={trophy.id} gap="xs" style={styles.trophy}>
              <Row wrap>
                <Emblem entry={trophy} size={36} />
                <Text variant="tag" ink="muted">
                  {trophy.season}
                </Text>
              </Row>
              <Text variant="label">{trophy.name}</Text>
              <Text variant="caption" ink="muted">
                {[wording.details(trophy), spellName(trophy), notes && trophy.note]
                  .filter(Boolean)
                  .join('\n')}
              </Text>
              <Marks entry={trophy} />
            </Column>
          ))}
        </Row>
      )}
    </ShownInSteps>
  );
}

const styles = StyleSheet.create({
  shelves: { alignItems: 'stretch' },
  trophy: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: 12,
    borderRadius: radius.md,
    backgroundColor: palette.panel,
  },
});
