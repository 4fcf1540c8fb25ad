import type { ReceiptInput } from '@cantera/domain/billing/inputs';
import { PLANS_ON_SALE, type CheckoutStatus, type CurrentPlan } from '@cantera/domain/billing/plans';
import { Inject, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { found, invalid, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { currentPlanOf } from '../profiles/current-plan';
import { Profile } from '../profiles/entities/profile.entity';
import { Receipt } from './entities/receipt.entity';
import { RECEIPT_VALIDATOR, type ReceiptValidator, type ValidPurchase } from './receipt-validator';

const receiptUsed = (): Problem =>
  new Problem(409, 'receipt_used', {
    es: 'Este recibo ya se usó para otra cuenta u otro plan.',
    en: 'This receipt was already used for another account or plan.',
  });

const cancelInStore = (): Problem =>
  new Problem(409, 'cancel_in_store', {
    es: 'Cancela la suscripción en la tienda donde la compraste.',
    en: 'Cancel the subscription in the store where you bought it.',
  });

@Injectable()
export class BillingService {
  constructor(
    private readonly db: Database,
    @Inject(RECEIPT_VALIDATOR) private readonly validator: ReceiptValidator | null,
  ) {}

  checkout(): CheckoutStatus {
    return { available: this.validator !== null };
  }

  async current(viewer: Viewer): Promise<CurrentPlan> {
    return currentPlanOf(await this.profileOf(viewer), viewer.now);
  }

  /** Sending one's own receipt again, as restoring does, extends nothing. */
  async redeem(viewer: Viewer, input: ReceiptInput): Promise<CurrentPlan> {
    const { transactionId, plan, expiresAt, renews } = await this.validate(viewer, input);
    const userId = viewer.id;
    return this.db.transaction(async () => {
      const isNew = await this.db.run(sql`
        INSERT INTO receipts ("transactionId", "userId", plan, "createdAt")
        VALUES (${transactionId}, ${userId}, ${plan}, ${viewer.now}) ON CONFLICT DO NOTHING`);
      if (!isNew && !(await this.db.orm.existsBy(Receipt, { transactionId, userId, plan })))
        throw receiptUsed();

      const stored = await this.profileOf(viewer);
      const isOvertaken = stored.plan === plan && expiresAt < (stored.planRenewsAt ?? 0);
      if (isNew && !isOvertaken)
        await this.db.orm.update(Profile, userId, {
          plan,
          planRenewsAt: expiresAt,
          planRenews: renews ?? true,
        });
      else if (renews !== undefined && expiresAt === stored.planRenewsAt)
        await this.db.orm.update(Profile, userId, { planRenews: renews });
      return this.current(viewer);
    });
  }

  /** The plan runs to its end date. */
  async cancel(viewer: Viewer): Promise<CurrentPlan> {
    if (this.validator?.cancelsInStore) throw cancelInStore();
    await this.db.orm.update(Profile, viewer.id, { planRenews: false });
    return this.current(viewer);
  }

  private async profileOf({ id }: Viewer): Promise<Profile> {
    return found(await this.db.orm.findOneBy(Profile, { userId: id }));
  }

  private async validate(viewer: Viewer, input: ReceiptInput): Promise<ValidPurchase> {
    if (!this.validator) {
      throw new Problem(403, 'purchases_unavailable', {
        es: 'Las compras no están disponibles.',
        en: 'Sorry, purchases are not available.',
      });
    }
    const purchase = await this.validator.validate(input, viewer.now);
    if (purchase?.plan !== input.planId || purchase.expiresAt <= viewer.now) {
      throw invalid({ receipt: { es: 'El recibo no es válido.', en: 'The receipt is not valid.' } });
    }
    if (!PLANS_ON_SALE[viewer.accountType].includes(purchase.plan)) {
      throw invalid({
        planId: {
          es: 'Este plan no es para tu tipo de cuenta.',
          en: 'This plan is not for your type of account.',
        },
      });
    }
    return purchase;
  }
}
