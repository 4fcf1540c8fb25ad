import { FREE_MONTHLY_OPENS, OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import type { ReactElement } from 'react';
import { useCancelPlan } from '../../hooks/useBilling';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useSubscriptionTexts } from '../../i18n/subscription';
import { askToConfirm } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Whether a paid plan renews or ends, what its end brings, and the way to cancel it. */
export function PlanTerm(): ReactElement | null {
  const t = useSubscriptionTexts();
  const { day } = useDates();
  const cancel = useCancelPlan();
  const { accountType, plan, planRenewsAt, planRenews } = useMe();
  if (!planRenewsAt) return null;

  const ends = t('ends', { date: day(planRenewsAt) });
  const afterwards = t(accountType === 'club' ? 'clubAfterwards' : 'afterwards', {
    opens: FREE_MONTHLY_OPENS,
    cap: String(OPEN_OFFER_CAPS.free),
  });
  if (!planRenews) return <Text variant="small">{`${ends} ${afterwards}`}</Text>;

  const question = {
    title: t('askCancel', { plan: t(plan) }),
    hint: `${ends} ${afterwards}`,
    confirmLabel: t('confirmCancel'),
    destructive: true,
  };
  return (
    <>
      <Text variant="small">{t('renews', { date: day(planRenewsAt) })}</Text>
      <Button
        compact
        variant="outline"
        label={t('cancel')}
        busy={cancel.isPending}
        onPress={async () => (await askToConfirm(question)) && cancel.mutate()}
      />
    </>
  );
}
