import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'accentText',
  ghost: 'accentText',
  danger: 'error',
  success: 'success',
} satisfies Record<string, Ink>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  grow,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={palette.accentGradient} end={{ x: 1, y: 1 }} style={styles.gradient} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} ink={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, gap: 6 },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.button },
  primary: { backgroundColor: palette.accent, boxShadow: `0 4px 14px ${palette.accentGlow}` },
  secondary: { backgroundColor: palette.tile, borderWidth: 1, borderColor: palette.hairline },
  outline: { borderWidth: 1.5, borderColor: palette.accent },
  ghost: {},
  danger: { backgroundColor: palette.errorTint },
  success: { backgroundColor: palette.successTint },
});
