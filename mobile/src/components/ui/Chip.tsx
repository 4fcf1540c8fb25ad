import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
}

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: Props): ReactElement {
  const ink = selected ? 'accentText' : 'text';
  const state =
    role === 'tab' ? { 'aria-selected': selected } : role !== 'button' && { 'aria-checked': selected };
  return (
    <Touchable role={role} {...state} {...props} style={styles.target}>
      <Row gap="xs" style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} ink={ink} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  selected: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  label: { flexShrink: 1 },
});
