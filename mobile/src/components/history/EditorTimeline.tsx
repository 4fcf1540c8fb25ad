import { summariseCareer } from '@cantera/domain/history/career';
import type { HistoryEntry, StatEntry } from '@cantera/domain/history/replies';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useEntryWrites } from '../../hooks/useEntryWrites';
import { useDeletedEntries, useEntryOwner, useTakesStats } from '../../hooks/useHistory';
import { useCareerTexts } from '../../i18n/career';
import { useEditorTexts } from '../../i18n/history-editor';
import { space } from '../../theme';
import { ClubMatches } from '../sharing/ClubMatches';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { useListWindow } from '../ui/list-window';
import { Text } from '../ui/Text';
import { CareerFigures } from './CareerFigures';
import { ConflictSheet } from './ConflictSheet';
import { EditableRow } from './EditableRow';
import { EntryMenu } from './EntryMenu';
import { MarksLegend } from './Marks';
import { isQualification, timelineLines, type TimelineLine } from '@cantera/domain/history/timeline-lines';

const SCREENFUL = 8;

interface Props {
  entries: HistoryEntry[];
  stats: StatEntry[] | undefined;
  /** Shown in place of an empty list. */
  empty: ReactElement;
}

interface EditorRow {
  id: string;
  line: TimelineLine;
  last: boolean;
  heading?: 'career' | 'qualifications';
}

/** The career and the qualifications, in the order of the profile, under headings if there are both. */
function editorRows(
  entries: HistoryEntry[],
  stats: StatEntry[] | undefined,
  isProfessional: boolean,
): EditorRow[] {
  const qualifications = entries.filter(isQualification);
  const rowsOf = (heading: EditorRow['heading'], lines: TimelineLine[]): EditorRow[] =>
    lines.map((line, index) => ({
      id: line.id,
      line,
      last: index === lines.length - 1,
      heading: index === 0 && qualifications.length > 0 ? heading : undefined,
    }));
  const career = rowsOf(
    'career',
    timelineLines(
      entries.filter((entry) => !isQualification(entry)),
      stats,
    ),
  );
  const studies = rowsOf('qualifications', timelineLines(qualifications));
  return isProfessional ? [...studies, ...career] : [...career, ...studies];
}

function Overview({ entries }: Pick<Props, 'entries'>): ReactElement {
  const t = useCareerTexts();
  const navigation = useNavigation();
  const { accountType, today } = useEntryOwner();
  const career = useMemo(() => summariseCareer(entries, today), [entries, today]);
  const editor = useEditorTexts();
  const deleted = useDeletedEntries().data?.pages[0]?.items.length ?? 0;
  const takesStats = useTakesStats(entries);
  return (
    <Column gap="xs" style={styles.overview}>
      {career && <CareerFigures career={career} />}
      <Row wrap gap="none" style={styles.chips}>
        {takesStats && (
          <Chip icon="stats-chart-outline" label={t('stats')} onPress={() => navigation.navigate('Stats')} />
        )}
        {accountType !== 'club' && (
          <Chip
            icon="school-outline"
            label={t('addQualification')}
            onPress={() => navigation.navigate('NewEntry', { kind: 'qualification' })}
          />
        )}
        {deleted > 0 && (
          <Chip
            icon="arrow-undo-outline"
            label={`${editor('deletedEntries')} (${deleted})`}
            onPress={() => navigation.navigate('DeletedEntries')}
          />
        )}
      </Row>
      <ClubMatches entries={entries} />
    </Column>
  );
}

/** The owner's whole history, each entry with its menu. */
export function EditorTimeline({ entries, stats, empty }: Props): ReactElement {
  const t = useCareerTexts();
  const isProfessional = useEntryOwner().accountType === 'professional';
  const rows = useMemo(() => editorRows(entries, stats, isProfessional), [entries, stats, isProfessional]);
  const [menuId, setMenuId] = useState<string>();
  const menuLine = rows.find(({ id }) => id === menuId)?.line;
  const menuEntry = menuLine?.entry;
  const drawn = useListWindow(rows, SCREENFUL);
  const writes = useEntryWrites();
  return (
    <>
      <FlatList
        {...drawn}
        contentContainerStyle={styles.list}
        renderItem={({ item: { line, last, heading } }) => (
          <>
            {heading && (
              <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
                {t(heading)}
              </Text>
            )}
            <EditableRow line={line} last={last} onMenu={setMenuId} />
          </>
        )}
        ListHeaderComponent={<Overview entries={entries} />}
        ListEmptyComponent={empty}
        ListFooterComponent={entries.every(isQualification) ? null : MarksLegend}
      />
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          tied={menuLine.tied}
          onDelete={() => writes.remove(menuEntry)}
          onClose={() => setMenuId(undefined)}
        />
      )}
      <ConflictSheet conflict={writes.conflict} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, paddingTop: space.sm },
  overview: { marginBottom: space.md },
  chips: { columnGap: space.sm },
  heading: { marginBottom: 12 },
});
