import { MESSAGE_MAX_LENGTH } from '@cantera/domain/chat/limits';
import type { ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { useChatTexts } from '../../i18n/chat';
import { SendBox } from '../form/SendBox';
import type { IconName } from '../ui/Icon';

interface Props {
  text: string;
  onChange: (text: string) => void;
  /** Gets the trimmed text, once it is neither blank nor too long. */
  onSubmit: (body: string) => void;
  action: { icon: IconName; label: string };
  busy?: boolean;
  error?: string;
  autoFocus?: boolean;
}

export function MessageBar({
  text,
  onChange,
  onSubmit,
  action,
  busy,
  error,
  autoFocus,
}: Props): ReactElement {
  const t = useChatTexts();
  const body = text.trim();
  const extra = [...body].length - MESSAGE_MAX_LENGTH;
  const ready = body !== '' && extra <= 0 && !busy;

  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (ready) onSubmit(body);
  };

  return (
    <SendBox
      autoFocus={autoFocus}
      label={t('message')}
      placeholder={t('placeholder')}
      value={text}
      onChange={onChange}
      invalid={extra > 0}
      error={extra > 0 ? t('tooLong', { limit: MESSAGE_MAX_LENGTH, extra }) : error}
      action={{ ...action, disabled: !ready, onPress: () => onSubmit(body) }}
      {...(Platform.OS === 'web' && { numberOfLines: 1, onKeyPress: sendOnEnter })}
    />
  );
}
