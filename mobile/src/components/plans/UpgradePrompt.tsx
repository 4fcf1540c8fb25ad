import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCommonTexts } from '../../i18n/common';
import { NothingHere } from '../ui/NothingHere';

/** Takes the place of whatever a plan's limit refused. `message` is the server's. */
export function UpgradePrompt({ message }: { message: string }): ReactElement {
  const t = useCommonTexts();
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('Subscription', { returnAfterPurchase: true });
  return (
    <NothingHere
      icon="lock-closed-outline"
      title={t('limitReached')}
      hint={message}
      action={{ label: t('seePlans'), onPress }}
    />
  );
}
