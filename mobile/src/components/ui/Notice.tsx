import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  /** Nothing is drawn without one. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  /** Screen readers say it as it appears, as they do any error. */
  announced?: boolean;
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', icon, announced, children }: Props): ReactElement | null {
  if (!message) return null;
  const { ink, tint } = TONES[tone];
  return (
    <Row
      aria-live={announced ? 'polite' : undefined}
      role={announced || tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? (tone === 'error' ? 'alert-circle' : 'information-circle')} ink={ink} />
      <Column grow gap="sm">
        <Text variant="small">{message}</Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 12, borderRadius: radius.md },
});
