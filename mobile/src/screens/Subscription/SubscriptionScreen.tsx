import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { CurrentPlanPanel } from '../../components/plans/CurrentPlanPanel';
import { PlanShop } from '../../components/plans/PlanShop';
import { Loaded } from '../../components/ui/Loaded';
import { useShop } from '../../hooks/useBilling';
import { useFreshMe } from '../../hooks/useFreshMe';
import { useSubscriptionTexts } from '../../i18n/subscription';
import type { ScreenProps } from '../../navigation/types';

export default function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>): ReactElement {
  const t = useSubscriptionTexts();
  const query = useShop();
  useFreshMe();
  const onUpgraded = (): void => {
    if (route.params?.returnAfterPurchase) navigation.goBack();
  };
  return (
    <Screen scroll title={t('title')}>
      <CurrentPlanPanel />
      <Loaded query={query}>{(shop) => <PlanShop shop={shop} onUpgraded={onUpgraded} />}</Loaded>
    </Screen>
  );
}
