import { Module } from '@nestjs/common';
import { AccountLifecycle } from './account-lifecycle';
import { CursorSeal } from './cursor-seal';
import { DailyLimits } from './daily-limits';
import { LiveEvents } from './live-events';
import { Nearby } from './nearby';
import { Tallies } from './tallies';

const services = [AccountLifecycle, CursorSeal, DailyLimits, LiveEvents, Nearby, Tallies];

@Module({ providers: services, exports: services })
export class CommonModule {}
