import { Module } from '@nestjs/common';
import { OffersModule } from '../offers/offers.module';
import { ApplicationListsService } from './application-lists.service';
import { ApplicationsController } from './applications.controller';
import { ApplicationsService } from './applications.service';

@Module({
  imports: [OffersModule],
  controllers: [ApplicationsController],
  providers: [ApplicationListsService, ApplicationsService],
})
export class ApplicationsModule {}
