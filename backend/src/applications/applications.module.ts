import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { CommonModule } from '../common/common.module';
import { HistoryModule } from '../history/history.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OffersModule } from '../offers/offers.module';
import { PlansModule } from '../plans/plans.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { ApplicantScores } from './applicant-scores';
import { ApplicantsService } from './applicants.service';
import { ApplicationAccess } from './application-access';
import { ApplicationsController } from './applications.controller';
import { ApplicationsService } from './applications.service';
import { ClosingAnswers } from './closing-answers';
import { DecisionsService } from './decisions.service';
import { OutcomesService } from './outcomes.service';

@Module({
  imports: [
    ChatModule,
    CommonModule,
    HistoryModule,
    NotificationsModule,
    OffersModule,
    PlansModule,
    ProfilesModule,
  ],
  controllers: [ApplicationsController],
  providers: [
    ApplicantScores,
    ApplicantsService,
    ApplicationAccess,
    ApplicationsService,
    ClosingAnswers,
    DecisionsService,
    OutcomesService,
  ],
})
export class ApplicationsModule {}
