import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { Notifier } from './notifier';

const services = [NotificationsService, Notifier];

@Module({
  imports: [CommonModule],
  controllers: [NotificationsController],
  providers: services,
  exports: services,
})
export class NotificationsModule {}
