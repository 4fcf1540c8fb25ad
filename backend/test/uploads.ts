import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Actor, TestServer } from './test-server';

export const picture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

/** Makes the three upload calls, and gives the reply to the last. */
export async function upload(actor: Actor, kind: string, bytes: Buffer, contentType = 'image/jpeg') {
  const { body: target } = await actor
    .post('/media/uploads', { kind, contentType, size: bytes.length })
    .expect(201);
  await actor.put(target.uploadUrl).type(contentType).send(bytes).expect(204);
  return actor.post(`/media/${target.id}/complete`);
}

export const uploadClip = (actor: Actor, bytes: Buffer) => upload(actor, 'video', bytes, 'video/mp4');

export const filesOf = (server: TestServer, key: string) =>
  readdirSync(join(server.config.dataDir, 'media')).filter((name) => name.startsWith(key));
