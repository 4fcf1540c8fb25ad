import { Module } from '@nestjs/common';
import { Config } from '../config/config';
import { BillingController } from './billing.controller';
import { BillingService } from './billing.service';
import { localReceiptValidator, RECEIPT_VALIDATOR } from './receipt-validator';

@Module({
  controllers: [BillingController],
  providers: [
    BillingService,
    {
      provide: RECEIPT_VALIDATOR,
      useFactory: (config: Config) => (config.localBilling ? localReceiptValidator : null),
      inject: [Config],
    },
  ],
})
export class BillingModule {}
