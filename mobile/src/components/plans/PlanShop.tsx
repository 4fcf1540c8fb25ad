import type { PaidPlan } from '@cantera/domain/billing/plans';
import { PLANS } from '@cantera/domain/plans/limits';
import type { ReactElement } from 'react';
import { useCheckout, type Shop } from '../../hooks/useBilling';
import { useMe } from '../../hooks/useMe';
import { useSubscriptionTexts } from '../../i18n/subscription';
import { askToConfirm, flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { PlanPanel } from './PlanPanel';

export function PlanShop({ shop, onUpgraded }: { shop: Shop; onUpgraded: () => void }): ReactElement {
  const t = useSubscriptionTexts();
  const { plan: current } = useMe();
  const checkout = useCheckout();
  const isBetter = (plan: PaidPlan): boolean => PLANS.indexOf(plan) > PLANS.indexOf(current);
  const nextUp = shop.plans.find(({ id }) => isBetter(id));

  const run = (wanted: PaidPlan | 'restore'): void =>
    checkout.mutate(wanted, {
      onSuccess: (result) => {
        if (result && result.plan !== 'free') {
          flashMessage({ message: t('active', { plan: t(result.plan) }) });
          onUpgraded();
        } else if (wanted === 'restore') flashMessage({ message: t('nothingToRestore'), tone: 'error' });
      },
    });
  const choose = async (id: PaidPlan): Promise<void> => {
    const plan = t(id);
    const question = {
      title: t('askLower', { plan }),
      hint: t('askLowerHint', { plan }),
      confirmLabel: t('choose', { plan }),
    };
    if (isBetter(id) || (await askToConfirm(question))) run(id);
  };
  const stateOf = (wanted: PaidPlan | 'restore'): { busy: boolean; disabled: boolean } => ({
    busy: checkout.isPending && checkout.variables === wanted,
    disabled: checkout.isPending || !shop.available,
  });

  return (
    <>
      {shop.available ? (
        shop.isTest && <Notice icon="flask" message={t('testPurchase')} />
      ) : (
        <Notice tone="warning" message={t('unavailable')} />
      )}
      {shop.plans.map((plan) => (
        <PlanPanel key={plan.id} plan={plan}>
          {plan.id === current ? (
            <Tag tone="success" icon="checkmark-circle" label={t('yours')} />
          ) : (
            <Button
              variant={plan === nextUp ? 'primary' : 'outline'}
              label={t('choose', { plan: t(plan.id) })}
              {...stateOf(plan.id)}
              onPress={() => void choose(plan.id)}
            />
          )}
        </PlanPanel>
      ))}
      <Button variant="ghost" label={t('restore')} {...stateOf('restore')} onPress={() => run('restore')} />
    </>
  );
}
