import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { PULSE } from '../../theme';

/** In CSS, since Animated renders every frame here, and each render restarts that of the screen being waited for. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: PULSE.faintest } }],
    animationDuration: `${PULSE.fadeMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
