import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useLastTap } from '../../store/last-tap';
import { TOUCH_TARGET } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything that is tapped: a role, a thumb's height, a pressed look and no double tap. Do not nest two. */
export function Touchable({
  style,
  disabled,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        // A press from a keyboard or a screen reader has no spot.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x && y) useLastTap.setState({ spot: { x, y } });
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
