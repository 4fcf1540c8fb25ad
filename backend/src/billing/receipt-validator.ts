import type { ReceiptInput } from '@cantera/domain/billing/inputs';
import type { PaidPlan } from '@cantera/domain/billing/plans';
import { millisecondsInDay } from 'date-fns/constants';
import { createHash } from 'node:crypto';

export interface ValidPurchase {
  /** The same for every copy of one receipt, and new for each renewal. */
  transactionId: string;
  plan: PaidPlan;
  expiresAt: number;
  /** False once the buyer has cancelled in the store. */
  renews?: boolean;
}

/** What a store's validator must do. `BillingModule` chooses the one in use. */
export interface ReceiptValidator {
  /** The store charges until the buyer cancels on its own page, so the server cannot cancel. */
  readonly cancelsInStore: boolean;
  /** Gives null for a receipt that the store does not vouch for. */
  validate(input: ReceiptInput, now: number): Promise<ValidPurchase | null>;
}

export const RECEIPT_VALIDATOR = Symbol('receipt validator');

/** Takes any receipt as a test purchase of 30 days. */
export const localReceiptValidator: ReceiptValidator = {
  cancelsInStore: false,
  validate: ({ planId, receipt }, now) =>
    Promise.resolve({
      transactionId: `local:${createHash('sha256').update(receipt).digest('base64url')}`,
      plan: planId,
      expiresAt: now + 30 * millisecondsInDay,
    }),
};
