import type { ReceiptInput } from '@cantera/domain/billing/inputs';
import type { CheckoutStatus, CurrentPlan, PaidPlan } from '@cantera/domain/billing/plans';
import type { AccountType } from '@cantera/domain/catalog/enums';
import { api } from './api';

export interface PlanOnSale {
  id: PaidPlan;
  /** For a month, as the store writes it. */
  price: string;
}

/** What a store's billing must do. A plan starts only when the server has accepted its receipt. */
export interface Billing {
  /** Nothing is charged, and the app says so. */
  readonly isTest: boolean;
  getPlans(role: AccountType): Promise<PlanOnSale[]>;
  /** Gives null if the buyer backs out. */
  purchase(planId: PaidPlan): Promise<ReceiptInput | null>;
  /** The latest purchase, if there is one. */
  restore(): Promise<ReceiptInput | null>;
  /** The charge for the month after one that has run out, or null if the store made none. */
  renewal(planId: PaidPlan): Promise<ReceiptInput | null>;
  /** Opens the store's page for cancelling, and resolves on the return from it. */
  openSubscriptions?(): Promise<void>;
}

export const fetchCheckout = (): Promise<CheckoutStatus> => api.get('/billing/checkout');

export const fetchCurrentPlan = (): Promise<CurrentPlan> => api.get('/billing/plan');

export const cancelRenewal = (): Promise<CurrentPlan> => api.post('/billing/cancel');

export const redeemReceipt = (receipt: ReceiptInput): Promise<CurrentPlan> =>
  api.post('/billing/receipts', receipt);
