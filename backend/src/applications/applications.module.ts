import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OffersModule } from '../offers/offers.module';
import { PlansModule } from '../plans/plans.module';
import { ApplicationListsService } from './application-lists.service';
import { ApplicationsController } from './applications.controller';
import { ApplicationsService } from './applications.service';

@Module({
  imports: [ChatModule, CommonModule, NotificationsModule, OffersModule, PlansModule],
  controllers: [ApplicationsController],
  providers: [ApplicationListsService, ApplicationsService],
})
export class ApplicationsModule {}
