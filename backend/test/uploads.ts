import sharp from 'sharp';
import type { Actor } from './test-server';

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
