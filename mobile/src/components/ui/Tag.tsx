import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** A small fact or status that is not tapped. */
export function Tag({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  const { ink, tint } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} ink={ink} />}
      <Text variant="tag" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
