import 'reflect-metadata';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as backend from '../src/testing';
import { launch } from './test-server';

// Each folder was written by a release, and never changes. Its replies.json holds what that release answered.
const RELEASES = join(__dirname, 'fixtures/releases');

test.each(readdirSync(RELEASES))('the data folder of release %s opens whole', async (release) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'cantera-release-'));
  cpSync(join(RELEASES, release), dataDir, { recursive: true });
  const { at, replies, media } = JSON.parse(readFileSync(join(dataDir, 'replies.json'), 'utf8'));
  const server = await launch(backend, { DATA_DIR: dataDir, DATABASE_URL: '' });
  try {
    server.clock.set(at);
    const withPass = new Map<string, string>();
    // A video's address has since gained a pass.
    const notePass = (url: string, bare: string) => (withPass.set(bare, url), bare);
    for (const { email, path, body } of replies) {
      const reply = await (await server.signIn(email)).get(path).expect(200);
      const answer = JSON.parse(reply.text.replace(/(\/api\/media\/[\w-]+)\?pass=[\w-]+/g, notePass));
      expect({ path, body: answer }).toMatchObject({ path, body });
    }
    for (const url of media) await server.visitor.get(withPass.get(url) ?? url).expect(200);
  } finally {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  }
});
