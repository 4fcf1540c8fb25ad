import type { Language } from '@cantera/domain/common/wording';
import {
  EntryChanges,
  EntryInput,
  ExpectedVersion,
  ImportInput,
  OrderInput,
  PasteInput,
  RestoreInput,
} from '@cantera/domain/history/inputs';
import { exportCsv } from '@cantera/domain/history/paste/export-csv';
import type {
  HistoryEntry,
  HistoryList,
  ImportResult,
  PastePreview,
  VersionList,
} from '@cantera/domain/history/replies';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ReplyLanguage, SignedIn } from '../common/http/access';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { EntryVersions } from './entry-versions';
import { HistoryImportService } from './history-import.service';
import { HistoryStore } from './history-store';
import { OwnHistoryService } from './own-history.service';

@Controller('me/history')
export class HistoryController {
  constructor(
    private readonly store: HistoryStore,
    private readonly history: OwnHistoryService,
    private readonly versions: EntryVersions,
    private readonly imports: HistoryImportService,
  ) {}

  @Get()
  async list(@SignedIn() viewer: Viewer): Promise<HistoryList> {
    return { items: await this.store.timeline(viewer.id, viewer.id) };
  }

  @Post()
  add(@SignedIn() viewer: Viewer, @Body() input: EntryInput): Promise<HistoryEntry> {
    return this.history.add(viewer, input);
  }

  @Put('order')
  async reorder(@SignedIn() viewer: Viewer, @Body() { entries }: OrderInput): Promise<HistoryList> {
    const ids = entries.map(({ id }) => id);
    return { items: await this.history.reorder(viewer, ids) };
  }

  @Post('import/preview')
  @HttpCode(200)
  async preview(
    @SignedIn() viewer: Viewer,
    @Body() { text }: PasteInput,
    @ReplyLanguage() language: Language,
  ): Promise<PastePreview> {
    return { rows: await this.imports.preview(viewer, text, language) };
  }

  @Post('import')
  async import(@SignedIn() viewer: Viewer, @Body() { entries }: ImportInput): Promise<ImportResult> {
    return { added: await this.imports.addAll(viewer, entries) };
  }

  @Get('export')
  async export(@SignedIn() viewer: Viewer, @ReplyLanguage() language: Language): Promise<StreamableFile> {
    const csv = exportCsv(await this.store.timeline(viewer.id, viewer.id), language);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="cantera-${viewer.username}.csv"`,
    });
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
