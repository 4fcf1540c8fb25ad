import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { boxStyles, Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  shown: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens something to change it. */
export function PickerBox({
  shown,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: Props): ReactElement {
  const t = useCommonTexts();
  const text = shown ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      {(described) => (
        <Touchable
          {...described}
          aria-label={`${field.label}: ${text}`}
          onPress={onPress}
          style={[boxStyles.box, Boolean(field.error) && boxStyles.invalid]}
        >
          <Text ink={shown ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} ink="muted" />
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
