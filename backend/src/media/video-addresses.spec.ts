import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { clip } from '../../test/clips';
import { PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { filesOf, picture } from '../../test/uploads';
import { MediaSweep } from './media-sweep';

const server = useServer();

async function postWithPoster(author: Actor) {
  const bytes = clip('located.mp4');
  const { body: target } = await author.post('/media/uploads', {
    kind: 'video',
    contentType: 'video/mp4',
    size: bytes.length,
  });
  const sendPoster = (poster: Buffer) =>
    author.put(`/media/${target.id}/poster`).type('image/jpeg').send(poster);
  await sendPoster(Buffer.from('no es una imagen')).expect(400);
  await sendPoster(Buffer.alloc(2 * 1024 * 1024 + 1)).expect(413);
  await sendPoster(await picture(1920, 1080).toBuffer()).expect(204);
  await author.put(target.uploadUrl).type('video/mp4').send(bytes).expect(204);
  await author.post(`/media/${target.id}/complete`).expect(200);
  await sendPoster(await picture().toBuffer()).expect(409);
  return (await author.post('/posts', { uploadId: target.id }).expect(201)).body;
}

test.each(['2031-03-01T00:00:01Z', '2031-03-01T11:59:00Z'])(
  'an address given at %s works for hours and lapses within a day, and only a reader gets another',
  async (now) => {
    server.clock.set(now);
    const [ana, bea] = await times(2, () => server.player());
    const { id, videoUrl, posterUrl } = await postWithPoster(ana);
    await ana.put(`/blocks/${bea.id}`).expect(204);
    server.clock.advance(12 * millisecondsInHour);
    for (const url of [videoUrl, posterUrl]) {
      const cache = (await server.visitor.get(url).expect(200)).headers['cache-control'];
      expect(Number(/^private, max-age=(\d+)/.exec(cache)[1])).toBeLessThan(12 * 3600);
    }

    server.clock.advance(12 * millisecondsInHour);
    for (const url of [videoUrl, posterUrl])
      for (const holder of [server.visitor, bea]) await holder.get(url).expect(404);
    await bea.get(`/posts/${id}`).expect(404);
    await server.visitor.get((await ana.get(`/posts/${id}`)).body.videoUrl).expect(200);
  },
);

test("a video's key alone, or with another video's pass, fetches nothing", async () => {
  const ana = await server.player();
  const [one, other] = [await postWithPoster(ana), await postWithPoster(ana)];
  const bare = `/api/media/${one.videoKey}`;
  const borrowed = other.videoUrl.replace(other.videoKey, one.videoKey);
  for (const url of [
    bare,
    `${bare}/thumbnail`,
    borrowed,
    `${bare}?pass=a&pass=b`,
    `${bare}?pass=${encodeURIComponent('ñ'.repeat(22))}`,
  ])
    for (const holder of [server.visitor, await server.moderator()]) await holder.get(url).expect(404);
});

test('a poster is a small picture that lasts as long as its video, and stops with its account', async () => {
  const ana = await server.player();
  const { videoKey, videoUrl, posterUrl } = await postWithPoster(ana);
  const { body } = await server.visitor.get(posterUrl).expect('Content-Type', 'image/webp');
  expect(await sharp(body).metadata()).toMatchObject({ width: 640, height: 360 });
  await ana.delete('/me', { password: PASSWORD }).expect(204);
  for (const url of [videoUrl, posterUrl]) await server.visitor.get(url).expect(404);
  server.clock.advance(2 * millisecondsInDay);
  await server.app.get(MediaSweep).run();
  expect(filesOf(server, videoKey)).toHaveLength(2);
});
