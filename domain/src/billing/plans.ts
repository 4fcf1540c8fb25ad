import type { AccountType } from '../catalog/enums';
import type { Instant } from '../common/replies';
import type { Plan } from '../plans/limits';

export const PAID_PLANS = ['pro', 'gold', 'star'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLANS_ON_SALE: Record<AccountType, PaidPlan[]> = {
  player: ['pro'],
  professional: ['pro'],
  club: ['gold', 'star'],
  moderator: [],
};

export interface CurrentPlan {
  plan: Plan;
  /** When a paid plan renews or, if `planRenews` is false, ends. */
  planRenewsAt: Instant | null;
  planRenews: boolean;
  /** A plan whose month ran out with no cancellation. It is in force again once its renewal's receipt arrives. */
  renewalDue?: PaidPlan;
}

export interface CheckoutStatus {
  /** The server has a receipt validator. */
  available: boolean;
}
