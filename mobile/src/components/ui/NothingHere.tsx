import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function NothingHere({ icon, title, hint, action, children }: Props): ReactElement {
  return (
    <Column style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={40} ink="accentText" />
      </View>
      <Column gap="xs">
        <Text variant="heading" centered>
          {title}
        </Text>
        {hint && (
          <Text variant="small" ink="muted" centered>
            {hint}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: 48 },
  circle: {
    padding: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.accentGlow,
    backgroundColor: palette.accentWash,
  },
  action: { paddingHorizontal: space.xl },
});
