import type { PastedEntry } from '@cantera/domain/history/paste/replies';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePasteTexts } from '../../i18n/history-paste';
import { palette, space } from '../../theme';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { Marks } from './Marks';
import { factsIn, needsMending, NO_LINE, whyLeftOut, type ReviewRow } from './paste-rows';
import { PasteFigures } from './PasteFigures';

const SIGN_SIZE = 36;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function Reading({ entry }: { entry: PastedEntry }): ReactElement {
  const t = usePasteTexts();
  const facts = factsIn(entry);
  return (
    <>
      <Emblem entry={facts} size={SIGN_SIZE} />
      {facts ? (
        <EntrySummary entry={facts}>
          {entry.wonWith && (
            <Text variant="caption" ink="muted">
              {t('wonWith', { club: entry.wonWith })}
            </Text>
          )}
          {entry.federated && <Marks entry={facts} />}
          <PasteFigures entry={entry} />
        </EntrySummary>
      ) : (
        <Column grow gap="xs">
          <Text variant="strong">{t('statsAlone')}</Text>
          <PasteFigures entry={entry} />
        </Column>
      )}
    </>
  );
}

/** A line that gives no entry: because it is left out, or until it is mended. */
function Unread({ row }: { row: ReviewRow }): ReactElement {
  const t = usePasteTexts();
  const leftOut = whyLeftOut(row);
  const line = { count: row.line };
  const place = row.line === NO_LINE ? t('addedRow') : t('line', line);
  return (
    <>
      <View style={styles.sign}>
        <Icon
          name={leftOut ? 'remove-circle-outline' : 'alert-circle'}
          size={24}
          ink={leftOut ? 'muted' : 'error'}
        />
      </View>
      <Column grow gap="none">
        <Text variant={leftOut ? 'small' : 'strong'} ink={leftOut ? 'muted' : 'text'} numberOfLines={2}>
          {oneLine(row.text)}
        </Text>
        {'problem' in row && !leftOut && <Text variant="small">{row.problem}</Text>}
        <Text variant="tag" ink={leftOut ? 'muted' : 'accentText'}>
          {leftOut ? dotted(place, t(leftOut)) : row.line === NO_LINE ? t('change') : t('mendLine', line)}
        </Text>
      </Column>
    </>
  );
}

interface Props {
  row: ReviewRow;
  index: number;
  onMend: (index: number) => void;
  onAccept: (index: number, entry: PastedEntry) => void;
  onToggle: (index: number) => void;
}

/** A pasted line as it was read, its problem, or why it is left out. A doubt shows its best reading. */
export const PasteRow = memo(function PasteRow({
  row,
  index,
  onMend,
  onAccept,
  onToggle,
}: Props): ReactElement {
  const t = usePasteTexts();
  const leftOut = whyLeftOut(row);
  const doubt = 'problem' in row && row.acceptable && !leftOut ? row : undefined;
  const read = doubt?.draft ?? ('entry' in row && !leftOut ? row.entry : undefined);
  const line = { count: row.line };
  const toggleLabel =
    row.line === NO_LINE
      ? t(row.dropped ? 'bringBackAdded' : 'dropAdded', { name: row.text })
      : t(row.dropped ? 'bringBack' : 'drop', line);
  const Body = leftOut ? View : Touchable;
  return (
    <View style={[styles.row, needsMending(row) && (doubt ? styles.doubtful : styles.faulty)]}>
      <Row gap="none">
        <Body {...(!leftOut && { onPress: () => onMend(index) })} style={styles.body}>
          {read ? <Reading entry={read} /> : <Unread row={row} />}
        </Body>
        {leftOut && !row.dropped ? (
          <IconButton
            bare
            ink="muted"
            icon="add"
            label={t('turnIntoEntry', line)}
            onPress={() => onMend(index)}
          />
        ) : (
          <IconButton
            bare
            ink="muted"
            icon={row.dropped ? 'arrow-undo' : 'close'}
            label={toggleLabel}
            onPress={() => onToggle(index)}
          />
        )}
      </Row>
      {doubt && (
        <Column gap="xs" style={styles.question}>
          <Text variant="label">{doubt.problem}</Text>
          <Text variant="caption" ink="muted" numberOfLines={2}>
            {dotted(t('line', line), oneLine(row.text))}
          </Text>
          <Row>
            <Button
              compact
              grow
              variant="success"
              icon="checkmark"
              label={t('accept')}
              aria-label={t('acceptLine', line)}
              onPress={() => onAccept(index, doubt.draft)}
            />
            <Button
              compact
              grow
              variant="secondary"
              label={t('change')}
              aria-label={t('mendLine', line)}
              onPress={() => onMend(index)}
            />
          </Row>
        </Column>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingRight: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  faulty: { backgroundColor: palette.errorTint },
  doubtful: { backgroundColor: palette.warningTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
  sign: { width: SIGN_SIZE, alignItems: 'center' },
  question: { paddingLeft: space.md + SIGN_SIZE + 12, paddingRight: space.sm, paddingBottom: 12 },
});
