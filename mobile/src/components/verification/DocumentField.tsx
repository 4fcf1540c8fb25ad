import { Image } from 'expo-image';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage';
import type { FieldBinding } from '../../hooks/useForm';
import { useVerificationTexts } from '../../i18n/verification';
import { pickImage } from '../../services/media';
import { palette, radius, space } from '../../theme';
import { Field } from '../form/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function DocumentField({
  value,
  onChange,
  error,
}: FieldBinding<ImagePickerAsset | null>): ReactElement {
  const t = useVerificationTexts();
  const showError = useErrorToast();
  const pick = (): void => void pickImage().then((asset) => asset && onChange(asset), showError);
  return (
    <Field label={t('document')} hint={t('documentHint')} error={error}>
      <Touchable onPress={pick} style={[styles.frame, Boolean(error) && styles.invalid]}>
        {value ? (
          <Image
            source={{ uri: value.uri }}
            accessibilityLabel=""
            cachePolicy="none"
            contentFit="contain"
            style={styles.preview}
          />
        ) : (
          <Icon name="id-card-outline" size={40} ink="accentText" />
        )}
        <Text variant="label" ink="accentText">
          {t(value ? 'changePhoto' : 'choosePhoto')}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  invalid: { borderColor: palette.error },
  preview: { width: '100%', height: 140 },
});
