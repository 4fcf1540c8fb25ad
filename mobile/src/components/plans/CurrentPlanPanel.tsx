import { OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useSubscriptionTexts } from '../../i18n/subscription';
import { Column } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { PlanTerm } from './PlanTerm';

export function CurrentPlanPanel(): ReactElement {
  const t = useSubscriptionTexts();
  const { accountType, plan, usage } = useMe();
  const isClub = accountType === 'club';
  const kind = isClub ? 'profileOpens' : 'offerOpens';
  const [used, limit] = [usage[kind], usage.openLimit];
  const cap = OPEN_OFFER_CAPS[plan];
  return (
    <Panel gap="sm">
      <Column gap="none">
        <Text variant="caption" ink="muted">
          {t('currentPlan')}
        </Text>
        <Text variant="display">{t(plan)}</Text>
      </Column>
      <PlanTerm />
      {limit !== null && (
        <>
          <Text variant="small">{t(kind, { used, limit })}</Text>
          <ProgressBar fraction={used / limit} label={t(kind, { used, limit })} />
          {isClub && cap !== null && (
            <Text variant="small" ink="muted">
              {t('offerCap', { cap })}
            </Text>
          )}
        </>
      )}
    </Panel>
  );
}
