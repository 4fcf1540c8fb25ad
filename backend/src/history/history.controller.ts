import {
  EntryChanges,
  EntryInput,
  ExpectedVersion,
  OrderInput,
  RestoreInput,
} from '@cantera/domain/history/inputs';
import type { DeletedList, HistoryEntry, HistoryList, VersionList } from '@cantera/domain/history/replies';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { EntryVersions } from './entry-versions';
import { HistoryStore } from './history-store';
import { OwnHistoryService } from './own-history.service';

@Controller('me/history')
export class HistoryController {
  constructor(
    private readonly store: HistoryStore,
    private readonly history: OwnHistoryService,
    private readonly versions: EntryVersions,
  ) {}

  @Get()
  async list(@SignedIn() viewer: Viewer): Promise<HistoryList> {
    return { items: await this.store.timeline(viewer.id, viewer.id) };
  }

  @Get('deleted')
  async listDeleted(@SignedIn() viewer: Viewer): Promise<DeletedList> {
    return { items: await this.store.deleted(viewer.id) };
  }

  @Post()
  add(@SignedIn() viewer: Viewer, @Body() input: EntryInput, @Keyed() once: Once): Promise<HistoryEntry> {
    return once(
      () => this.history.add(viewer, input),
      (id) => this.store.entry(viewer.id, id),
    );
  }

  @Put('order')
  async reorder(@SignedIn() viewer: Viewer, @Body() { entries }: OrderInput): Promise<HistoryList> {
    const ids = entries.map(({ id }) => id);
    return { items: await this.history.reorder(viewer, ids) };
  }

  @Patch(':id')
  change(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() changes: EntryChanges,
  ): Promise<HistoryEntry> {
    return this.history.change(viewer, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Query() { expectedVersion }: ExpectedVersion,
  ): Promise<void> {
    return this.history.remove(viewer, id, expectedVersion);
  }

  @Post(':id/restore')
  @HttpCode(200)
  restore(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() input: RestoreInput,
  ): Promise<HistoryEntry> {
    return this.history.restore(viewer, id, input);
  }

  @Get(':id/versions')
  async listVersions(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<VersionList> {
    return { items: await this.versions.list(viewer.id, id) };
  }
}
