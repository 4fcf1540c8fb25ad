import { OneOf, Text } from '../input/fields';
import { PAID_PLANS, type PaidPlan } from './plans';

export class ReceiptInput {
  @OneOf(PAID_PLANS) planId!: PaidPlan;
  @Text({ max: 100_000 }) receipt!: string;
}
