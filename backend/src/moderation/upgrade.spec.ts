import 'reflect-metadata';
import { DatabaseSync } from '@photostructure/sqlite';
import { millisecondsInDay } from 'date-fns/constants';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launch } from '../../test/test-server';
import { filesOf } from '../../test/uploads';
import { AccountEraser } from '../account/account-eraser';
import * as backend from '../testing';

const dataDir = mkdtempSync(join(tmpdir(), 'cantera-reports-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

/** The 0.1.0 folder, with its open report turned to a post with a video, whose author left 20 days ago. */
function storeReportedVideo(): string {
  cpSync(join(__dirname, '../../test/fixtures/releases/0.1.0'), dataDir, { recursive: true });
  const sqlite = new DatabaseSync(join(dataDir, 'cantera.sqlite'));
  const { id, authorId, videoKey } = sqlite.prepare('SELECT * FROM posts WHERE videoKey IS NOT NULL').get();
  sqlite.prepare(`UPDATE reports SET targetId = ?, accountId = ? WHERE status = 'open'`).run(id, authorId);
  sqlite.exec(`UPDATE reports SET text = 'Un insulto'`);
  sqlite
    .prepare('UPDATE users SET deletedAt = ? WHERE id = ?')
    .run(Date.now() - 20 * millisecondsInDay, authorId);
  sqlite.close();
  return videoKey;
}

test('an open report of 0.1.0 takes hold of its video, and a decided one loses its copy', async () => {
  const videoKey = storeReportedVideo();
  const server = await launch(backend, { DATA_DIR: dataDir, DATABASE_URL: '' });
  try {
    const moderator = await server.moderator();
    const queueAfter = async (days: number, status = 'open') => {
      server.clock.advance(days * millisecondsInDay);
      await server.app.get(AccountEraser).eraseDue();
      return (await moderator.get('/staff/reports', { status })).body.items;
    };
    expect(await queueAfter(0, 'closed')).toMatchObject([{ text: null }]);
    const [report] = await queueAfter(9);
    expect(report).toMatchObject({ account: null, text: 'Un insulto' });
    await moderator.get(report.videoUrl).expect(200);
    expect([await queueAfter(1), filesOf(server, videoKey)]).toEqual([[], []]);
  } finally {
    await server.stop();
  }
});
