import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePasteTexts } from '../../i18n/history-paste';
import { palette, space } from '../../theme';
import { dotted } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { Marks } from './Marks';
import { needsMending, whyLeftOut, type ReviewRow } from './paste-rows';

interface Props {
  row: ReviewRow;
  index: number;
  onMend: (index: number) => void;
  onToggle: (index: number) => void;
}

/** A pasted line as it was read, its problem, or why it is left out. */
export const PasteRow = memo(function PasteRow({ row, index, onMend, onToggle }: Props): ReactElement {
  const t = usePasteTexts();
  const leftOut = whyLeftOut(row);
  const line = { count: row.line };
  const Body = leftOut ? View : Touchable;
  return (
    <Row gap="none" style={[styles.row, needsMending(row) && styles.faulty]}>
      <Body {...(!leftOut && { onPress: () => onMend(index) })} style={styles.body}>
        {'entry' in row && !leftOut ? (
          <>
            <Emblem entry={row.entry} size={36} />
            <EntrySummary entry={row.entry}>
              {row.entry.wonWith && (
                <Text variant="caption" ink="muted">
                  {row.entry.wonWith}
                </Text>
              )}
              {row.entry.federated && <Marks entry={row.entry} />}
            </EntrySummary>
          </>
        ) : (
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
                {row.text.replace(/\s+/g, ' ')}
              </Text>
              {'problem' in row && !leftOut && <Text variant="small">{row.problem}</Text>}
              <Text variant="tag" ink={leftOut ? 'muted' : 'accentText'}>
                {leftOut ? dotted(t('line', line), t(leftOut)) : t('mendLine', line)}
              </Text>
            </Column>
          </>
        )}
      </Body>
      {(!leftOut || row.dropped) && (
        <IconButton
          bare
          ink="muted"
          icon={row.dropped ? 'arrow-undo' : 'close'}
          label={t(row.dropped ? 'bringBack' : 'drop', line)}
          onPress={() => onToggle(index)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingRight: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  faulty: { backgroundColor: palette.errorTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
  sign: { width: 36, alignItems: 'center' },
});
