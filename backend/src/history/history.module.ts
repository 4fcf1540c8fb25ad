import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { StatsModule } from '../stats/stats.module';
import { ClubMembers } from './club-members';
import { ConfirmationRecall } from './confirmation-recall';
import { ConfirmationsService } from './confirmations.service';
import { ConfirmedNames } from './confirmed-names';
import { EntryVersions } from './entry-versions';
import { HistoryAlerts } from './history-alerts';
import { HistoryImportController } from './history-import.controller';
import { HistoryImportService } from './history-import.service';
import { HistoryStore } from './history-store';
import { HistoryTrustController } from './history-trust.controller';
import { HistoryController } from './history.controller';
import { OwnHistoryService } from './own-history.service';
import { SignedSpells } from './signed-spells';

@Module({
  imports: [CommonModule, NotificationsModule, ProfilesModule, StatsModule],
  controllers: [HistoryController, HistoryImportController, HistoryTrustController],
  providers: [
    ClubMembers,
    ConfirmationRecall,
    ConfirmationsService,
    ConfirmedNames,
    EntryVersions,
    HistoryAlerts,
    HistoryImportService,
    HistoryStore,
    OwnHistoryService,
    SignedSpells,
  ],
  exports: [ConfirmationRecall, ConfirmedNames, HistoryStore, SignedSpells],
})
export class HistoryModule {}
