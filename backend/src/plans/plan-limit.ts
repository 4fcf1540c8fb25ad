import type { Wording } from '@cantera/domain/common/wording';
import type { PlanLimit } from '@cantera/domain/plans/limits';
import { Problem } from '../common/problem';

export const planLimit = (limit: PlanLimit, wording: Wording): Problem =>
  new Problem(402, 'plan_limit', wording, { extra: { limit } });
