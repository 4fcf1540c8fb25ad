import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { FieldProps } from './Field';
import { useFieldFault } from './useFieldFault';

interface Props extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchField({ label, hint, error, value, onChange }: Props): ReactElement {
  const ref = useFieldFault(label, error);
  return (
    <Touchable
      ref={ref}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap="none">
        <Text variant="strong">{label}</Text>
        {error || hint ? (
          <Text variant="small" ink={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
            {error ?? hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.text },
});
