import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { palette } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends TextBoxProps {
  action: { icon: IconName; label: string; disabled: boolean; onPress: () => void };
  error: string | undefined;
}

/** A box that grows with its text, beside the button that sends it. */
export function SendBox({ action, error, ...input }: Props): ReactElement {
  return (
    <>
      <Notice tone="error" message={error} />
      <Row style={styles.bar}>
        <Column grow>
          <TextBox multiline {...input} style={styles.input} />
        </Column>
        <IconButton {...action} ink="onAccent" style={styles.send} />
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
  send: { width: 52, height: 52, backgroundColor: palette.accent },
});
