import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useCommonTexts } from '../../i18n/common';
import { palette, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function OfflineBanner(): ReactElement | null {
  const t = useCommonTexts();
  if (useOnline()) return null;
  return (
    <Row wrap role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} ink="warning" />
      <Text variant="label" ink="warning">
        {t('offline')}
      </Text>
      <Text variant="small" ink="warning">
        {t('mayBeOld')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', rowGap: 0, padding: space.xs, backgroundColor: palette.warningTint },
});
