import type { Message } from '@cantera/domain/chat/replies';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMe } from '../../hooks/useMe';
import { useChatTexts } from '../../i18n/chat';
import { useCommonTexts } from '../../i18n/common';
import { outboxOf, type QueuedMessage } from '../../services/outbox';
import { palette, space, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { Text } from '../ui/Text';
import { Holdable } from './Holdable';

interface BubbleProps {
  look: 'own' | 'other' | 'unsent';
  body: string;
  selectable?: boolean;
  /** The time and the ticks. */
  children: ReactNode;
}

function Bubble({ look, body, selectable, children }: BubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, styles[look]]}>
      <LinkedText text={body} ink={look === 'own' ? 'onAccent' : 'text'} selectable={selectable} />
      <Row gap="xs" style={styles.meta}>
        {children}
      </Row>
    </View>
  );
}

/** `onHold` is given for a message that can still be edited. */
export function MessageBubble({ message, onHold }: { message: Message; onHold?: () => void }): ReactElement {
  const t = useChatTexts();
  const { time } = useDates();
  const own = message.senderId === useMe().id;
  const bubble = (
    <Bubble look={own ? 'own' : 'other'} body={message.body} selectable={!onHold}>
      <Text variant="caption" ink={own ? 'onAccent' : 'muted'}>
        {dotted(message.editedAt && t('edited'), time(message.createdAt))}
      </Text>
      {own && (
        <Icon
          name={message.readAt ? 'checkmark-done' : 'checkmark'}
          size={16}
          ink="onAccent"
          label={t(message.readAt ? 'read' : 'sent')}
        />
      )}
    </Bubble>
  );
  return (
    <View style={[styles.line, own && styles.ownLine]}>
      {onHold ? (
        <Holdable label={message.body} hint={t('editing')} onHold={onHold}>
          {bubble}
        </Holdable>
      ) : (
        bubble
      )}
    </View>
  );
}

export function QueuedBubble({ message }: { message: QueuedMessage }): ReactElement {
  const t = useChatTexts();
  const common = useCommonTexts();
  const showError = useErrorToast();
  const outbox = outboxOf(useMe().id);
  const { body, refusal } = message;
  return (
    <Column gap="xs" style={[styles.line, styles.ownLine, styles.atEnd]}>
      <Bubble look="unsent" body={body} selectable>
        {refusal ? (
          <Icon name="alert-circle" size={16} ink="error" />
        ) : (
          <Icon name="time-outline" size={16} label={t('queued')} />
        )}
      </Bubble>
      {refusal && (
        <>
          <Text role="alert" variant="small" ink="error" style={styles.reason}>
            {t('refused', { reason: refusal })}
          </Text>
          <Row>
            <Button
              compact
              variant="ghost"
              label={common('discard')}
              onPress={() => outbox.remove(message).catch(showError)}
            />
            <Button
              compact
              variant="secondary"
              label={common('retry')}
              onPress={() => outbox.retry(message).catch(showError)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const ROUND_CORNER = 20;
const TIGHT_CORNER = 6;

const styles = StyleSheet.create({
  line: { maxWidth: '84%', alignSelf: 'flex-start', marginTop: 6 },
  ownLine: { alignSelf: 'flex-end' },
  atEnd: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: ROUND_CORNER,
  },
  own: { backgroundColor: palette.accent, borderBottomRightRadius: TIGHT_CORNER },
  unsent: { backgroundColor: palette.accentTint, borderBottomRightRadius: TIGHT_CORNER },
  other: { backgroundColor: palette.tile, borderBottomLeftRadius: TIGHT_CORNER },
  meta: { alignSelf: 'flex-end' },
  reason: { textAlign: 'right' },
});
