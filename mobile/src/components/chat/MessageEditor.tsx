import type { Message } from '@cantera/domain/chat/replies';
import { useState, type ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEditMessage } from '../../hooks/useThread';
import { useChatTexts } from '../../i18n/chat';
import { useCommonTexts } from '../../i18n/common';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MessageBar } from './MessageBar';

export function MessageEditor({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const t = useChatTexts();
  const common = useCommonTexts();
  const messageOf = useErrorMessage();
  const [text, setText] = useState(message.body);
  const edit = useEditMessage();
  useLeaveGuard(text !== message.body);

  function save(body: string): void {
    if (body === message.body) onClose();
    else edit.mutate({ messageId: message.id, body }, { onSuccess: onClose });
  }

  return (
    <>
      <Row>
        <Icon name="pencil" ink="accentText" />
        <Column grow gap="none">
          <Text variant="label" ink="accentText">
            {t('editing')}
          </Text>
          <Text variant="caption" ink="muted">
            {t('editHint')}
          </Text>
        </Column>
        <IconButton bare icon="close" label={common('cancel')} onPress={onClose} />
      </Row>
      <MessageBar
        autoFocus
        text={text}
        onChange={setText}
        onSubmit={save}
        action={{ icon: 'checkmark', label: common('save') }}
        busy={edit.isPending}
        error={edit.error ? messageOf(edit.error) : undefined}
      />
    </>
  );
}
