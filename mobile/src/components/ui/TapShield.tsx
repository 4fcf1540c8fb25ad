import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLastTap } from '../../store/last-tap';

const DOUBLE_TAP_MS = 500;
const REACH = 24;

/** A browser would take the focus from whatever the first tap gave it to. */
const KEEPING_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/**
 * Covers the spot just tapped for a moment, so that the second half of a double tap reaches nothing: not the
 * same control, nor the row, sheet or tab that has taken its place. Each window draws one, above all else.
 */
export function TapShield(): ReactElement | null {
  const { spot } = useLastTap();
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View aria-hidden style={styles.window}>
        <View
          {...KEEPING_FOCUS}
          collapsable={false}
          style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
