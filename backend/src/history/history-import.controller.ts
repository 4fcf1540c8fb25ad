import type { Language } from '@cantera/domain/common/wording';
import { ImportInput, PasteInput } from '@cantera/domain/history/paste/inputs';
import type { ImportResult, PastePreview } from '@cantera/domain/history/paste/replies';
import { Body, Controller, Get, HttpCode, Post, StreamableFile } from '@nestjs/common';
import { ReplyLanguage, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import type { Viewer } from '../common/viewer';
import { HistoryImportService } from './history-import.service';

@Controller('me/history')
export class HistoryImportController {
  constructor(private readonly imports: HistoryImportService) {}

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
  async import(
    @SignedIn() viewer: Viewer,
    @Body() { entries }: ImportInput,
    @Keyed() once: Once,
  ): Promise<ImportResult> {
    const readings = await this.imports.read(viewer, entries);
    const addAll = (): Promise<number> => this.imports.addAll(viewer, readings);
    return { added: await once(addAll, async (count) => Number(count), String) };
  }

  @Get('export')
  async export(@SignedIn() viewer: Viewer, @ReplyLanguage() language: Language): Promise<StreamableFile> {
    const csv = await this.imports.export(viewer, language);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="cantera-${viewer.username}.csv"`,
    });
  }
}
