import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../ui/Touchable';
import type { HoldProps } from './hold-props';

/**
 * A mouse and a keyboard have no long press, so a click and Enter do the same.
 * The button lies behind its content, since a screen reader cannot reach a link inside a button.
 */
export function Holdable({ label, onHold, children }: HoldProps): ReactElement {
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-haspopup="dialog"
        onLongPress={onHold}
        onPress={onHold}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
