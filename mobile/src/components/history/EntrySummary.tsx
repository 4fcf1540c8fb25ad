import type { Sport } from '@cantera/domain/catalog/enums';
import { isCurrentOn } from '@cantera/domain/history/seasons';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntryWording } from '../../hooks/useEntryWording';
import { deviceDate } from '../../utils/plain-date';
import { dotted } from '../../utils/text';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { ShownEntry } from './Marks';

interface Props {
  entry: ShownEntry;
  profileSport?: Sport;
  compact?: boolean;
  children?: ReactNode;
}

/** An entry in words: its name, seasons, details and note. */
export function EntrySummary({ entry, profileSport, compact, children }: Props): ReactElement {
  const wording = useEntryWording();
  const details = wording.details(entry, profileSport);
  return (
    <Column gap="none" style={styles.lines}>
      <Text variant={compact ? 'label' : 'strong'}>{entry.name}</Text>
      <Text variant="small" ink={isCurrentOn(deviceDate(), entry) ? 'accentText' : 'muted'}>
        {dotted(wording.seasons(entry), details)}
      </Text>
      {entry.note ? <Text variant="small">{entry.note}</Text> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ lines: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 2 } });
