import type { ReactElement } from 'react';
import { DeviceFullNotice } from '../../components/accounts/DeviceFullNotice';
import { SavedAccountList } from '../../components/accounts/SavedAccountList';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useOnline } from '../../hooks/useOnline';
import { useSwitcherTexts } from '../../i18n/switcher';
import type { ScreenProps } from '../../navigation/types';
import { switchAccount } from '../../services/session';
import { isFull, MAX_SAVED_ACCOUNTS, useAccounts } from '../../store/accounts';

export default function AccountSwitcherScreen({ navigation }: ScreenProps<'AccountSwitcher'>): ReactElement {
  const t = useSwitcherTexts();
  const online = useOnline();
  const { saved, activeId } = useAccounts();
  const full = useAccounts(isFull);
  return (
    <Screen scroll title={t('title')}>
      {!online && <Notice tone="warning" message={t('offline')} />}
      <Text variant="small" ink="muted">
        {t('onDevice', { count: saved.length, max: MAX_SAVED_ACCOUNTS })}
      </Text>
      <SavedAccountList
        onChoose={({ userId }) => (userId === activeId ? navigation.goBack() : switchAccount(userId))}
      />
      {full && <DeviceFullNotice />}
      <Button icon="add" label={t('add')} disabled={full || !online} onPress={() => switchAccount(null)} />
    </Screen>
  );
}
