import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { StatsModule } from '../stats/stats.module';
import { ClubMembers } from './club-members';
import { ConfirmationsService } from './confirmations.service';
import { ConfirmedEntries } from './confirmed-entries';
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
    ConfirmationsService,
    ConfirmedEntries,
    EntryVersions,
    HistoryAlerts,
    HistoryImportService,
    HistoryStore,
    OwnHistoryService,
    SignedSpells,
  ],
  exports: [ConfirmedEntries, HistoryStore, SignedSpells],
})
export class HistoryModule {}
