import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { clip, trimmed } from '../backend/test/clips';
import { picture, uploadClip } from '../backend/test/uploads';
import { expect, shown, test, type Actor } from './fixtures';

const DAY = 86_400_000;
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const videoOf = (page: Page) => page.locator('video[controls]');

async function choose(page: Page, label: string | RegExp, name: string, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function postClip(author: Actor, bytes: Buffer) {
  const uploadId = (await uploadClip(author, bytes)).body.key;
  return (await author.post('/posts', { text: 'Parada', uploadId }).expect(201)).body;
}

test('a highlight gets a poster, and a refused replacement leaves its video', async ({ server, openApp }) => {
  const ana = await server.player();
  const page = await openApp(ana);
  await button(page, 'Nueva publicación').click();
  await choose(page, 'Añadir vídeo', 'gol.mp4', 'video/mp4', trimmed('ten-seconds.mp4', 3.5, 7.5));
  await button(page, 'Publicar').click();
  const poster = button(page, 'Ver vídeo (0:04)').locator('img');
  await expect(poster).toHaveJSProperty('naturalWidth', 160);
  const { channels } = await sharp(
    (await ana.get(await poster.evaluate((img: HTMLImageElement) => img.src.replace(location.origin, ''))))
      .body,
  ).stats();
  expect(channels[0].stdev).toBeGreaterThan(50);

  await button(page, 'Más opciones').click();
  await button(page, 'Editar').click();
  await button(page, 'Quitar vídeo').click();
  await choose(page, 'Añadir vídeo', 'otro.mov', 'video/quicktime', clip('alac.mov'));
  await button(page, 'Guardar').click();
  await expect(shown(page, /Su sonido usa un códec/)).toBeVisible();
  await button(page, 'Dejar el vídeo anterior').click();
  await button(page, 'Ver vídeo (0:04)').click();
  await expect(videoOf(page)).toHaveJSProperty('videoWidth', 160);
  expect(await videoOf(page).evaluate((video: HTMLVideoElement) => video.duration)).toBeCloseTo(4, 0);
});

test('VP9 with AAC plays with its sound, and a clip whose timestamps start late plays from 0', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  const page = await openApp(ana, '/api/health');
  for (const [name, seconds] of [
    ['vp9-aac.mp4', 1],
    ['late-start.mp4', 10],
  ] as const) {
    await page.goto(`/posts/${(await postClip(ana, clip(name))).id}`);
    await expect(videoOf(page)).toHaveJSProperty('readyState', 4);
    const played = () =>
      videoOf(page).evaluate((video: HTMLVideoElement & { webkitAudioDecodedByteCount: number }) => ({
        seconds: Math.round(video.duration),
        heard: video.webkitAudioDecodedByteCount > 0,
      }));
    // The count of decoded bytes lags behind the decoder.
    await expect.poll(played).toEqual({ seconds, heard: true });
  }
});

test('a browser with no HEVC decoder says so, and offers the file', async ({ server, openApp }) => {
  const ana = await server.player();
  const page = await openApp(ana, `/posts/${(await postClip(ana, clip('hevc.mov'))).id}`);
  const decodes = await page.evaluate(() =>
    document.createElement('video').canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  test.skip(decodes !== '', 'This Chromium decodes HEVC');
  await expect(shown(page, /no puede mostrar el formato/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Descargar el vídeo').click(),
  ]);
  expect([download.suggestedFilename(), await download.failure()]).toEqual(['cantera-video.mp4', null]);
});

test('an open video whose address has lapsed renews it, and goes on from the same place', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  const post = await postClip(ana, clip('sound.webm'));
  const page = await openApp(ana, `/posts/${post.id}`);
  await expect(videoOf(page)).toHaveJSProperty('readyState', 4);
  server.clock.advance(DAY);
  await server.visitor.get(post.videoUrl).expect(404);
  // A clip this small is buffered whole, so the failure of its next request has to be staged.
  await videoOf(page).evaluate((video: HTMLVideoElement) => {
    video.currentTime = 5;
    video.dispatchEvent(new Event('error'));
  });
  await expect(videoOf(page)).toHaveAttribute(
    'src',
    server.url + (await ana.get(`/posts/${post.id}`)).body.videoUrl,
  );
  await expect(videoOf(page)).toHaveJSProperty('currentTime', 5);
});

test("a club's tall, transparent crest shows whole with no initials, and a Samsung JPEG is taken", async ({
  server,
  openApp,
}) => {
  const club = await server.club({ displayName: 'Quinta Zeta' });
  const page = await openApp(club, '/profile/edit');
  await expect(shown(page, /^QZ$/).first()).toBeVisible();
  const samsung = await picture().toBuffer();
  const scan = samsung.indexOf(Buffer.from([0xff, 0xda]));
  samsung[scan + samsung.readUInt16BE(scan + 2)] = 0;
  const crest = await picture(200, 400).extend({ top: 100, background: 'transparent' }).png().toBuffer();
  for (const [type, bytes] of [
    ['image/jpeg', samsung],
    ['image/png', crest],
  ] as const) {
    const completed = page.waitForResponse('**/complete');
    await choose(page, /^(Añadir|Cambiar) foto$/, 'escudo', type, bytes);
    expect((await completed).status()).toBe(200);
  }
  await button(page, 'Guardar').click();
  await expect.poll(async () => (await club.get('/me')).body.photoUrl).not.toBeNull();
  await page.goto('/profile');
  await expect(page.locator('img[src*="/api/media/"]').first()).toHaveJSProperty('complete', true);
  await expect(shown(page, /^QZ$/)).toHaveCount(0);
});
