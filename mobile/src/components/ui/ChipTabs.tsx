import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { space } from '../../theme';
import type { Option } from '../../utils/option';
import { Chip } from './Chip';
import { Row } from './Layout';

/** How much of the tabs before the chosen one stays in view. */
const LEAD = 140;

interface Props<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs inside a screen. They scroll sideways when they do not fit. */
export function ChipTabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const [firstValue] = useState(value);
  const strip = useRef<ScrollView>(null);
  // A link may open on a tab that is past the edge.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - LEAD), animated: false });
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" style={styles.tabs}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            selected={option.value === value}
            onLayout={option.value === firstValue && value === firstValue ? reveal : undefined}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: { paddingHorizontal: space.md },
});
