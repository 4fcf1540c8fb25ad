import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { PULSE } from '../../theme';

/** Fades its children out and in, over and over. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE.fadeMs, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fade(PULSE.faintest), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View {...props} style={[style, { opacity }]} />;
}
