import type { CurrentPlan } from '@cantera/domain/billing/plans';
import { planInForce } from '@cantera/domain/plans/limits';
import { toInstantOrNull } from '../common/clock';
import type { Profile } from './entities/profile.entity';

type StoredPlan = Pick<Profile, 'plan' | 'planRenewsAt'> & { planRenews: boolean | 0 | 1 | null };

export function currentPlanOf(stored: StoredPlan, now: number): CurrentPlan {
  const renews = Boolean(stored.planRenews);
  if (planInForce(stored, now) !== 'free')
    return { plan: stored.plan, planRenewsAt: toInstantOrNull(stored.planRenewsAt), planRenews: renews };
  const renewalDue = renews && stored.plan !== 'free' ? stored.plan : undefined;
  return { plan: 'free', planRenewsAt: null, planRenews: false, renewalDue };
}
