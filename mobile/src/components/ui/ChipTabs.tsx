import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { Option } from '../../utils/option';
import { Chip } from './Chip';
import { Row } from './Layout';

interface Props<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs inside a screen. They scroll sideways when they do not fit. */
export function ChipTabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" style={styles.tabs}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            selected={option.value === value}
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
