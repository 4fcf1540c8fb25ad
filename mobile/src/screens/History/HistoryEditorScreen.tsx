import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CareerFigures } from '../../components/history/CareerFigures';
import { ConflictSheet } from '../../components/history/ConflictSheet';
import { EditableRow } from '../../components/history/EditableRow';
import { EntryMenu } from '../../components/history/EntryMenu';
import { MarksLegend } from '../../components/history/Marks';
import { timelineLines } from '../../components/history/timeline-rows';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { NothingHere } from '../../components/ui/NothingHere';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Loaded } from '../../components/ui/Loaded';
import { useEntryWrites } from '../../hooks/useEntryWrites';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { historyQuery } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import { useEditorTexts } from '../../i18n/history-editor';
import { offerCsv } from '../../services/csv-file';
import { fetchHistoryCsv } from '../../services/history';
import { space } from '../../theme';

/** Decoding the reply strips this mark, without which Excel misreads accents. */
const withByteOrderMark = (csv: string): string => csv.replace(/^\uFEFF?/, '\uFEFF');

export default function HistoryEditorScreen(): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const navigation = useNavigation();
  const { accountType, username } = useMe();
  const isClub = accountType === 'club';
  const history = useQuery({ ...historyQuery, staleTime: 0 });
  const lines = useMemo(() => timelineLines(history.data?.items ?? []), [history.data]);
  const [menuId, setMenuId] = useState<string>();
  const menuLine = lines.find(({ id }) => id === menuId);
  const menuEntry = menuLine?.entry;
  const writes = useEntryWrites();
  const exporting = useMutation({
    mutationFn: async () => offerCsv(`cantera-${username}.csv`, withByteOrderMark(await fetchHistoryCsv())),
    onError: useErrorToast(),
  });

  const paste = (): void => navigation.navigate('HistoryPaste');
  const addTrophy = (): void => navigation.navigate('NewEntry', { kind: 'trophy' });
  const footer = (
    <Row>
      <IconButton icon="clipboard-outline" label={career('paste')} style={styles.square} onPress={paste} />
      {isClub ? (
        <Button grow label={career('addTrophy')} onPress={addTrophy} />
      ) : (
        <>
          <IconButton
            icon="trophy-outline"
            label={career('addTrophy')}
            style={styles.square}
            onPress={addTrophy}
          />
          <Button
            grow
            label={career(lines.length > 0 ? 'addNextClub' : 'addClub')}
            onPress={() => navigation.navigate('NewEntry', { kind: 'club' })}
          />
        </>
      )}
    </Row>
  );
  const empty = isClub ? 'emptyCabinet' : 'emptyCareer';
  return (
    <Screen
      title={career(isClub ? 'cabinet' : 'career')}
      footer={footer}
      actions={
        lines.length > 0 && (
          <IconButton
            icon="download-outline"
            label={t('exportCsv')}
            disabled={exporting.isPending}
            onPress={() => exporting.mutate()}
          />
        )
      }
    >
      <Loaded query={history}>
        {({ items }) =>
          items.length === 0 ? (
            <NothingHere icon="trophy-outline" title={career(empty)} hint={career(`${empty}Hint`)}>
              <Button variant="outline" icon="clipboard-outline" label={career('paste')} onPress={paste} />
            </NothingHere>
          ) : (
            <FlatList
              data={lines}
              // The default window holds a long career whole. It fills a row at a time, before the scroll gets there.
              maxToRenderPerBatch={1}
              updateCellsBatchingPeriod={10}
              contentContainerStyle={styles.list}
              renderItem={({ item, index }) => (
                <EditableRow line={item} last={index === lines.length - 1} onMenu={setMenuId} />
              )}
              ListHeaderComponent={<CareerFigures entries={items} />}
              ListHeaderComponentStyle={styles.figures}
              ListFooterComponent={MarksLegend}
            />
          )
        }
      </Loaded>
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          tied={menuLine.tied}
          onDelete={() => writes.remove(menuEntry)}
          onClose={() => setMenuId(undefined)}
        />
      )}
      <ConflictSheet conflict={writes.conflict} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, paddingTop: space.sm },
  figures: { marginBottom: space.lg },
  square: { width: 52, height: 52 },
});
