import { Module } from '@nestjs/common';
import { StatsModule } from '../stats/stats.module';
import { ClubMembers } from './club-members';
import { ConfirmationsService } from './confirmations.service';
import { ConfirmedNames } from './confirmed-names';
import { EntryVersions } from './entry-versions';
import { HistoryAlerts } from './history-alerts';
import { HistoryImportService } from './history-import.service';
import { HistoryStore } from './history-store';
import { HistoryTrustController } from './history-trust.controller';
import { HistoryController } from './history.controller';
import { OwnHistoryService } from './own-history.service';

@Module({
  imports: [StatsModule],
  controllers: [HistoryController, HistoryTrustController],
  providers: [
    ClubMembers,
    ConfirmationsService,
    ConfirmedNames,
    EntryVersions,
    HistoryAlerts,
    HistoryImportService,
    HistoryStore,
    OwnHistoryService,
  ],
  exports: [ConfirmedNames, HistoryStore, StatsModule],
})
export class HistoryModule {}
