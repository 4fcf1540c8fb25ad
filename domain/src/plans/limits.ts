export const PLANS = ['free', 'pro', 'gold', 'star'] as const;
export type Plan = (typeof PLANS)[number];

/** Profiles that a free club, or offers that a free player or professional, can open in a calendar month. */
export const FREE_MONTHLY_OPENS = 10;

/** Offers that a club can have open at once; null is unlimited. */
export const OPEN_OFFER_CAPS: Record<Plan, number | null> = { free: 2, pro: 2, gold: 10, star: null };

export interface Usage {
  /** `YYYY-MM` in the account's region. */
  month: string;
  profileOpens: number;
  offerOpens: number;
  /** Null on a paid plan. */
  openLimit: number | null;
}

/** A lapsed plan counts as free. */
export function planInForce(
  { plan, planRenewsAt }: { plan: Plan; planRenewsAt: number | null },
  now: number,
): Plan {
  return planRenewsAt !== null && planRenewsAt <= now ? 'free' : plan;
}

/** The `limit` field of a 402 reply. */
export type PlanLimit = 'profile_opens' | 'offer_opens' | 'open_offers';
