import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { HoldProps } from './hold-props';

const HOLD_MS = 350;
const HELD_SCALE = 0.96;

/** Shrinks under a finger, and acts on a long press or on a screen reader's double tap. */
export function Holdable({ hint, onHold, children }: HoldProps): ReactElement {
  const scale = useSharedValue(1);
  const held = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .runOnJS(true)
    .onBegin(() => scale.set(withTiming(HELD_SCALE, { duration: HOLD_MS })))
    .onStart(() => onHold())
    .onFinalize(() => scale.set(withTiming(1)));
  return (
    <GestureDetector gesture={hold}>
      <Animated.View
        accessible
        role="button"
        accessibilityHint={hint}
        accessibilityActions={[{ name: 'activate', label: hint }]}
        onAccessibilityAction={onHold}
        // VoiceOver's double tap comes here, and not as an action.
        onAccessibilityTap={onHold}
        style={held}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
