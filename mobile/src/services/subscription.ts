import type { CurrentPlan, PaidPlan } from '@cantera/domain/billing/plans';
import { cancelRenewal, fetchCurrentPlan, redeemReceipt, type Billing } from './billing';
import { replyOf } from './refusal';

/** Gives null if the buyer backs out. */
export async function buy(billing: Billing, planId: PaidPlan): Promise<CurrentPlan | null> {
  const receipt = await billing.purchase(planId);
  return receipt && redeemReceipt(receipt);
}

/** A plan belongs to the account, so a device with no receipt, or an expired one, still gets it. */
export async function restore(billing: Billing): Promise<CurrentPlan> {
  const receipt = await billing.restore();
  if (!receipt) return fetchCurrentPlan();
  return redeemReceipt(receipt).catch((error: unknown) => {
    if (replyOf(error)?.statusCode !== 400) throw error;
    return fetchCurrentPlan();
  });
}

/** A store takes a cancellation only on its own page, and its receipt then says what the buyer did there. */
export async function cancel(billing: Billing): Promise<CurrentPlan> {
  if (!billing.openSubscriptions) return cancelRenewal();
  await billing.openSubscriptions();
  return restore(billing);
}

export async function renew(billing: Billing, planId: PaidPlan): Promise<CurrentPlan | null> {
  const receipt = await billing.renewal(planId);
  return receipt && redeemReceipt(receipt);
}
