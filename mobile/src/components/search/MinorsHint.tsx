import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchTexts } from '../../i18n/search';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** For a club that is not verified, whatever it searches, so that the line itself gives no one away. */
export function MinorsHint(): ReactElement {
  const t = useSearchTexts();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Verification')} style={styles.hint}>
      <Icon name="shield-checkmark-outline" size={18} ink="muted" />
      <Text variant="caption" ink="muted" style={styles.text}>
        {t('minorsHidden')}{' '}
        <Text variant="caption" ink="accentText">
          {t('getVerified')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
