import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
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
import { entriesToSave, entryIn, needsMending, type ReviewRow } from './paste-rows';
import { PasteRow } from './PasteRow';

interface Props {
  rows: ReviewRow[];
  onChangeRow: (index: number, change: (row: ReviewRow) => ReviewRow) => void;
  onBackToText: () => void;
  onSaved: () => void;
}

/** Nothing can be saved until each faulty row is mended or dropped, so that none is lost unseen. */
export function PasteReview({ rows, onChangeRow, onBackToText, onSaved }: Props): ReactElement {
  const t = usePasteTexts();
  const cache = useHistoryCache();
  const messageOf = useErrorMessage();
  const [mending, setMending] = useState(-1);
  const entries = entriesToSave(rows);
  const faulty = rows.filter(needsMending).length;
  const leftOut = rows.length - entries.length - faulty;
  const openRow = rows[mending];
  const openEntry = openRow && entryIn(openRow);

  const save = useMutation({
    mutationFn: () => importEntries(entries),
    onSuccess: ({ added }) => {
      cache.refresh();
      flashMessage({ message: t('added', { count: added }) });
      onSaved();
    },
  });
  const toggle = useCallback(
    (index: number) => onChangeRow(index, (row) => ({ ...row, dropped: !row.dropped })),
    [onChangeRow],
  );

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
          <PasteRow row={item} index={index} onMend={setMending} onToggle={toggle} />
        )}
        ListHeaderComponent={
          <View style={styles.counts}>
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
      {openEntry && (
        <MendSheet
          row={openRow}
          entry={openEntry}
          onClose={() => setMending(-1)}
          onMended={(entry) => {
            onChangeRow(mending, ({ line, text }) => ({ line, text, entry, mended: true }));
            setMending(-1);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ counts: { paddingHorizontal: space.md, paddingVertical: space.sm } });
