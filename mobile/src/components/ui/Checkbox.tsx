import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Otherwise only screen readers get it. */
  showLabel?: boolean;
  checked: boolean;
  onToggle: () => void;
}

export function Checkbox({ label, showLabel, checked, onToggle }: Props): ReactElement {
  // React Native for Web presses only buttons with the space bar.
  const keys = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onToggle();
    },
  };
  return (
    <Touchable
      {...keys}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      style={styles.box}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} ink={checked ? 'accentText' : 'muted'} />
      {showLabel && <Text variant="label">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
