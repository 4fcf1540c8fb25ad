import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerModule } from '@nestjs/throttler';
import { AccountModule } from './account/account.module';
import { ApplicationsModule } from './applications/applications.module';
import { AuthModule } from './auth/auth.module';
import { BillingModule } from './billing/billing.module';
import { BlocksModule } from './blocks/blocks.module';
import { ChatModule } from './chat/chat.module';
import { PlatformModule } from './common/platform.module';
import { FollowsModule } from './follows/follows.module';
import { GettingStartedModule } from './getting-started/getting-started.module';
import { HistoryModule } from './history/history.module';
import { MatchingModule } from './matching/matching.module';
import { MediaModule } from './media/media.module';
import { ModerationModule } from './moderation/moderation.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OffersModule } from './offers/offers.module';
import { PostsModule } from './posts/posts.module';
import { ProfilePageModule } from './profile-page/profile-page.module';
import { SearchModule } from './search/search.module';
import { SharingModule } from './sharing/sharing.module';
import { StatsModule } from './stats/stats.module';
import { SystemModule } from './system/system.module';
import { VerificationModule } from './verification/verification.module';
import { WatchlistModule } from './watchlist/watchlist.module';
import { AccessGuard } from './auth/access.guard';
import type { Clock } from './common/clock';
import { CommonModule } from './common/common.module';
import { RateLimitGuard, rateLimitOptions } from './common/http/rate-limit.guard';
import { Tallies } from './common/tallies';
import type { Config } from './config/config';

const FEATURES = [
  AccountModule,
  ApplicationsModule,
  AuthModule,
  BillingModule,
  BlocksModule,
  ChatModule,
  FollowsModule,
  GettingStartedModule,
  HistoryModule,
  MatchingModule,
  MediaModule,
  ModerationModule,
  NotificationsModule,
  OffersModule,
  PostsModule,
  ProfilePageModule,
  SearchModule,
  SharingModule,
  StatsModule,
  SystemModule,
  VerificationModule,
  WatchlistModule,
];

@Module({})
export class AppModule {
  static with(config: Config, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      imports: [
        PlatformModule.with(config, clock),
        ScheduleModule.forRoot(),
        ThrottlerModule.forRootAsync({
          imports: [CommonModule],
          inject: [Tallies],
          useFactory: (tallies: Tallies) => rateLimitOptions(config, tallies),
        }),
        ...FEATURES,
      ],
      // In this order, so that requests are counted by account.
      providers: [
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_GUARD, useClass: RateLimitGuard },
      ],
    };
  }
}
