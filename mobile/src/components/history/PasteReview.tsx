import type { PastedEntry } from '@cantera/domain/history/paste/replies';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useEntryOwner, useHistoryCache } from '../../hooks/useHistory';
import { usePasteTexts } from '../../i18n/history-paste';
import { importEntries } from '../../services/history-paste';
import { askToConfirm, flashMessage } from '../../store/overlays';
import { space } from '../../theme';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FigureStrip } from '../ui/FigureStrip';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { MendSheet } from './MendSheet';
import {
  entriesToSave,
  entryIn,
  needsMending,
  NO_LINE,
  restOf,
  withEntry,
  type ReviewRow,
} from './paste-rows';
import { PasteRow } from './PasteRow';

interface Props {
  rows: ReviewRow[];
  onChange: (change: (rows: ReviewRow[]) => ReviewRow[]) => void;
  onBackToText: () => void;
  onSaved: () => void;
}

const NEW_ROW: ReviewRow = { line: NO_LINE, text: '', skipped: 'title' };

/** Nothing can be saved until each faulty row is mended or dropped, so that none is lost unseen. */
export function PasteReview({ rows, onChange, onBackToText, onSaved }: Props): ReactElement {
  const t = usePasteTexts();
  const cache = useHistoryCache();
  const messageOf = useErrorMessage();
  const { sport, today } = useEntryOwner();
  // The index of the open row. One past the last is a new one.
  const [mending, setMending] = useState(-1);
  const entries = entriesToSave(rows);
  const faulty = rows.filter(needsMending).length;
  const leftOut = rows.length - entries.length - faulty;
  const openRow = mending === rows.length ? NEW_ROW : rows[mending];

  const save = useMutation({
    mutationFn: () => importEntries(entries),
    onSuccess: ({ added }) => {
      cache.refresh();
      flashMessage({ message: added > 0 ? t('added', { count: added }) : t('figuresAdded') });
      onSaved();
    },
  });
  const toggle = useCallback(
    (index: number) =>
      onChange((all) => all.map((row, at) => (at === index ? { ...row, dropped: !row.dropped } : row))),
    [onChange],
  );
  const accept = useCallback(
    (index: number, entry: PastedEntry) => onChange((all) => withEntry(all, index, entry)),
    [onChange],
  );

  function mend(row: ReviewRow, entry: PastedEntry, split?: boolean): void {
    const text = row.line === NO_LINE ? entry.name : row.text;
    const draft = restOf(row === NEW_ROW ? entry : entryIn(row, sport), entry, today);
    const second: ReviewRow[] = split
      ? [{ line: row.line, text, problem: t('secondPart'), field: 'name', draft }]
      : [];
    onChange((all) => {
      const spliced = [...all.slice(0, mending), { ...row, text }, ...second, ...all.slice(mending + 1)];
      return withEntry(spliced, mending, entry);
    });
    setMending(split ? mending + 1 : -1);
  }

  async function backToText(): Promise<void> {
    const question = { title: t('loseMends'), hint: t('loseMendsHint'), confirmLabel: t('backToText') };
    if (!rows.some(({ mended }) => mended) || (await askToConfirm(question))) onBackToText();
  }

  function mainAction(): ReactElement {
    if (faulty > 0)
      return (
        <Button
          label={t('mendNext', { count: faulty })}
          onPress={() => setMending(rows.findIndex(needsMending))}
        />
      );
    if (entries.length > 0)
      return (
        <Button
          label={t('saveAll', { count: entries.length })}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
      );
    return <Notice message={t('nothingNew')} />;
  }

  return (
    <Screen
      title={t('reviewTitle')}
      actions={
        <IconButton icon="document-text-outline" label={t('backToText')} onPress={() => void backToText()} />
      }
      footer={
        <>
          <Notice tone="error" message={save.error ? messageOf(save.error) : undefined} />
          {mainAction()}
        </>
      }
    >
      <FlatList
        data={rows}
        windowSize={5}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={10}
        renderItem={({ item, index }) => (
          <PasteRow row={item} index={index} onMend={setMending} onAccept={accept} onToggle={toggle} />
        )}
        ListFooterComponent={
          <View style={styles.padded}>
            <Button
              variant="secondary"
              icon="add"
              label={t('addRow')}
              onPress={() => setMending(rows.length)}
            />
          </View>
        }
        ListHeaderComponent={
          <View style={styles.padded}>
            <FigureStrip
              figures={[
                { label: t('toAdd'), value: entries.length },
                { label: t('toMend'), value: faulty },
                { label: t('leftOut', { count: leftOut }), value: leftOut },
              ]}
            />
          </View>
        }
      />
      {openRow && (
        <MendSheet
          key={mending}
          row={openRow}
          entry={entryIn(openRow, sport)}
          onClose={() => setMending(-1)}
          onMended={(entry, split) => mend(openRow, entry, split)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.md, paddingVertical: space.sm } });
