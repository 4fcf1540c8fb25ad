import { ReceiptInput } from '@cantera/domain/billing/inputs';
import type { CheckoutStatus, CurrentPlan } from '@cantera/domain/billing/plans';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import { PerMinute } from '../common/http/rate-limit.guard';
import type { Viewer } from '../common/viewer';
import { BillingService } from './billing.service';

@Controller('billing')
export class BillingController {
  constructor(private readonly billing: BillingService) {}

  @Get('checkout')
  checkout(): CheckoutStatus {
    return this.billing.checkout();
  }

  @Get('plan')
  current(@SignedIn() viewer: Viewer): Promise<CurrentPlan> {
    return this.billing.current(viewer);
  }

  @Post('cancel')
  @HttpCode(200)
  cancel(@SignedIn() viewer: Viewer): Promise<CurrentPlan> {
    return this.billing.cancel(viewer);
  }

  @Post('receipts')
  @HttpCode(200)
  @PerMinute(30)
  redeem(@SignedIn() viewer: Viewer, @Body() input: ReceiptInput): Promise<CurrentPlan> {
    return this.billing.redeem(viewer, input);
  }
}
