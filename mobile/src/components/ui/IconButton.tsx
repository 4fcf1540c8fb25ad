import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  ink?: Ink;
  /** Without the rounded tile behind it. */
  bare?: boolean;
  count?: number;
}

export function IconButton({ icon, label, ink, bare, count = 0, style, ...props }: Props): ReactElement {
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${count})` : label}
      {...props}
      style={[styles.button, !bare && styles.tile, style]}
    >
      <Icon name={icon} size={22} ink={ink} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  tile: { backgroundColor: palette.tile, borderWidth: 1, borderColor: palette.hairline },
  badge: { position: 'absolute', top: -4, right: -4 },
});
