import { MESSAGE_MAX_LENGTH } from '@cantera/domain/chat/limits';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputProps, type TextStyle } from 'react-native';
import { useChatTexts } from '../../i18n/chat';
import { palette } from '../../theme';
import { TextBox } from '../form/TextBox';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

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
    <>
      <Notice tone="error" message={extra > 0 ? t('tooLong', { limit: MESSAGE_MAX_LENGTH, extra }) : error} />
      <Row style={styles.bar}>
        <Column grow>
          <TextBox
            multiline
            autoFocus={autoFocus}
            label={t('message')}
            placeholder={t('placeholder')}
            value={text}
            onChange={onChange}
            invalid={extra > 0}
            style={styles.input}
            {...(Platform.OS === 'web' && { numberOfLines: 1, onKeyPress: sendOnEnter })}
          />
        </Column>
        <IconButton
          {...action}
          ink="onAccent"
          disabled={!ready}
          onPress={() => onSubmit(body)}
          style={styles.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  // A phone's input grows with its text, and a browser's has to be told to.
  input: {
    minHeight: 0,
    maxHeight: 138,
    ...(Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle)),
  },
  submit: { width: 52, height: 52, backgroundColor: palette.accent },
});
