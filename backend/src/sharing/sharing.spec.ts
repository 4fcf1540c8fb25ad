import { randomUUID } from 'node:crypto';
import readOpenGraph from 'open-graph-scraper';
import supertest from 'supertest';
import { PASSWORD, times, useServer, type Actor, type TestServer } from '../../test/harness';
import { draftOffer, NEXT_YEAR, publishOffer } from '../../test/offers';
import { BIRTH_DATE, HOME, LICENCE, setScene } from '../../test/routes/scene';
import { MOST_PAGE_BYTES } from './pages/template';
import { PAGES_PER_MINUTE } from './public-pages.controller';

const server = useServer();

const open = (path: string, language = 'es', on: TestServer = server) =>
  supertest(on.url).get(path).set('Accept-Language', language);
const read = async (path: string, language?: string) => (await open(path, language).expect(200)).text;
const share = async (owner: Actor) => new URL((await owner.post('/me/share').expect(201)).body.url).pathname;
const tagsOf = async (html: string) =>
  (
    await readOpenGraph({
      html,
      onlyGetOpenGraphInfo: true,
      urlValidatorSettings: { require_tld: false },
    } as never)
  ).result;
const addEntry = async (owner: Actor, entry: object) =>
  (await owner.post('/me/history', { kind: 'club', season: '2019/20', ...entry }).expect(201)).body;
const inOrder = (...texts: string[]) => new RegExp(texts.join('[^]*'));

describe("an offer's page", () => {
  test("shows its card in the reader's language, and nothing that costs an open", async () => {
    const club = await server.club({ displayName: 'CD Norte', verified: true });
    const id = await publishOffer(club, { ageMin: 18, ageMax: 23, level: 'semi_pro', terms: 'Con dietas' });
    const html = await read(`/o/${id}`);
    expect(html).toMatch(
      inOrder(
        '<h1>Portera para',
        'CD Norte',
        'Madrid',
        'Cuenta verificada',
        'Semiprofesional',
        '18–23 años',
        'Con dietas',
        `href="/offers/${id}"`,
      ),
    );
    expect(html).not.toMatch(/Entrenamos|Ficha en vigor|<script/);
    expect(await read(`/o/${id}`, 'en-US')).toMatch(
      inOrder('lang="en"', 'Semi-pro', `Until 30 Jun ${NEXT_YEAR}`),
    );
    expect(await read(`/o/${id}`, '*')).toContain('lang="es"');
  });

  test('uses Mexican wording for an offer in Mexico', async () => {
    const place = { region: 'MX-CMX', lat: 19.4, lng: -99.1, branch: 'women' };
    const id = await publishOffer(await server.club({ country: 'MX' }), place);
    expect(await read(`/o/${id}`)).toMatch(inOrder('Rama', 'Femenil', 'Ver la vacante'));
  });

  test('says so once the offer has closed, by hand or by its date', async () => {
    const club = await server.club();
    const [closed, expired] = [await publishOffer(club), await publishOffer(club)];
    await club.post(`/offers/${closed}/close`).expect(200);
    expect(await read(`/o/${closed}`)).toContain('está cerrada');
    expect(await read(`/o/${expired}`)).not.toContain('está cerrada');
    server.clock.set(`${NEXT_YEAR}-07-01T00:00:00Z`);
    expect(await read(`/o/${expired}`)).toContain('está cerrada');
  });
});

describe('a profile page', () => {
  test('is a CV: card, bio, the timeline with its marks and stats, and qualifications', async () => {
    const player = await server.player({ displayName: 'Ana Ruiz', bio: 'Buen juego aéreo', heightCm: 172 });
    const spell = await addEntry(player, { name: 'CD Norte', endSeason: '2021/22', federated: true });
    await addEntry(player, { name: 'UD Sur', season: '2022/23', current: true });
    await addEntry(player, { kind: 'trophy', name: 'Copa Regional', spellId: spell.id });
    await addEntry(player, { kind: 'qualification', name: 'Monitora de fútbol' });
    const gone = await addEntry(player, { name: 'CF Borrado', season: '2010/11' });
    await player.delete(`/me/history/${gone.id}`).expect(204);
    await player
      .put('/me/stats', { season: '2020/21', values: [{ metricCode: 'goals', value: 12 }] })
      .expect(200);

    const html = await read(await share(player));
    expect(html).toMatch(
      inOrder(
        ...[
          '<h1>Ana Ruiz',
          'Buen juego aéreo',
          '172 cm',
          'Trayectoria',
          'UD Sur',
          'Declarado',
          'CD Norte',
          'Federado',
        ],
        ...[
          '2020/21: Goles\u00A012',
          'Copa Regional',
          'Titulaciones',
          'Monitora',
          `href="/u/${player.username}"`,
        ],
      ),
    );
    expect(html).not.toContain('CF Borrado');
  });

  test('holds nothing private, and records no view', async () => {
    const { player, club, offer, freshOffer, draft } = await setScene(server);
    const viewers = async () => (await player.get('/me/profile-views')).body.viewers;
    const before = await viewers();
    const [cv, clubPage] = [await read(await share(player)), await read(await share(club))];
    const secrets = [
      player.email,
      club.email,
      BIRTH_DATE,
      HOME.lat,
      HOME.lng,
      LICENCE,
      'Buscamos portera',
      'Esperando',
    ];
    for (const html of [cv, clubPage, await read(`/o/${offer.id}`)])
      for (const secret of secrets) expect(html).not.toContain(String(secret));
    expect(await viewers()).toBe(before);

    expect(cv).toContain('<span class="confirmed">Confirmado</span> <span class="federated">');
    expect(clubPage).toMatch(inOrder(`href="/o/${offer.id}"`, `href="/o/${freshOffer.id}"`));
    expect(clubPage).not.toMatch(new RegExp(`${draft.id}|Ana Zu|${player.username}`));
  });

  test('has one address until it is revoked, and another after that', async () => {
    const owner = await server.professional();
    expect((await owner.get('/me/share')).body).toEqual({ url: null });
    const [first, ...repeats] = await times(3, () => share(owner));
    expect(repeats).toEqual([first, first]);
    expect((await owner.get('/me/share')).body).toEqual({ url: server.url + first });
    await open(first).expect(200).expect('Cache-Control', 'no-store').expect('X-Robots-Tag', 'noindex');

    await owner.delete('/me/share').expect(204);
    await open(first).expect(404);
    await open(await share(owner)).expect(200);
    await open(first).expect(404);
  });

  test('cannot be made by a minor, and ends if its owner turns out to be one', async () => {
    const birthDate = `${new Date().getFullYear() - 16}-01-01`;
    await (await server.player({ birthDate })).post('/me/share').expect(403);
    const player = await server.player();
    const path = await share(player);
    await player.patch('/me', { birthDate }).expect(200);
    await open(path).expect(404);
  });

  test('stays within its size with the longest career, and says that there is more', async () => {
    const player = await server.player({ bio: '"'.repeat(1000), displayName: '"'.repeat(120) });
    const entries = Array.from({ length: 500 }, (_, index) => ({
      kind: 'trophy',
      name: `${index} ${'ñ'.repeat(110)}`,
      season: '2019/20',
    }));
    await player.post('/me/history/import', { entries }).expect(({ ok }) => expect(ok).toBe(true));
    const html = await read(await share(player));
    expect(Buffer.byteLength(html)).toBeLessThanOrEqual(MOST_PAGE_BYTES);
    expect(html).toMatch(inOrder('ñññ', 'Hay más en Cantera'));
  });
});

test('suspending or deleting an account ends its pages at once', async () => {
  const [reporter, moderator] = [await server.player(), await server.moderator()];
  const endings = [
    (club: Actor) => club.delete('/me', { password: PASSWORD }).expect(204),
    async (club: Actor) => {
      const report = await reporter.post('/reports', {
        targetType: 'user',
        targetId: club.id,
        reason: 'Spam',
      });
      await moderator.patch(`/staff/reports/${report.body.id}`, { outcome: 'suspended' }).expect(200);
    },
  ];
  for (const end of endings) {
    const club = await server.club();
    const paths = [await share(club), `/o/${await publishOffer(club)}`];
    for (const path of paths) await open(path).expect(200);
    await end(club);
    for (const path of paths) await open(path).expect(404);
  }
});

test('an unknown, withdrawn or malformed link gets the same plain page', async () => {
  const club = await server.club();
  const [draft, deleted, revoked] = [await draftOffer(club), await publishOffer(club), await share(club)];
  await club.delete(`/offers/${deleted}`).expect(204);
  await club.delete('/me/share').expect(204);
  const malformed = [
    '/o/1',
    '/o/%E0%A4%A',
    '/s/%00',
    '/s/%3Cscript%3E',
    `/s/${'a'.repeat(5000)}`,
    '/s',
    '/o/a/b',
  ];
  const pages = new Set();
  for (const path of [`/o/${draft}`, `/o/${deleted}`, `/o/${randomUUID()}`, revoked, ...malformed])
    pages.add(
      (await open(path).expect(404).expect('Content-Type', /html/).expect('Cache-Control', 'no-store')).text,
    );
  expect([...pages]).toEqual([expect.stringContaining('No existe o ya no está disponible')]);
});

test("users' text stays text, and another parser reads each page's Open Graph tags", async () => {
  const name = `"><script>alert(1)</script> {{title}} & 'Ñ'`;
  const club = await server.club({ displayName: name, bio: name });
  await addEntry(club, { kind: 'trophy', name, note: name });
  const offerPath = `/o/${await publishOffer(club, { title: name, terms: name })}`;
  for (const [path, ogTitle] of [
    [await share(club), name],
    [offerPath, `${name} · ${name}`],
  ]) {
    const html = await read(path);
    expect(html).not.toContain('<script');
    expect(await tagsOf(html)).toMatchObject({
      ogTitle,
      ogDescription: expect.stringContaining('Madrid'),
      ogUrl: server.url + path,
      ogImage: [{ url: `${server.url}/icons/512.png` }],
    });
  }
});

test("a link's picture is the account's photo, which needs no token", async () => {
  const { player, photo } = await setScene(server);
  await player.patch('/me', { photoUrl: photo.url }).expect(200);
  const [{ url }] = (await tagsOf(await read(await share(player)))).ogImage;
  expect(url).toBe(server.url + photo.url);
  await server.visitor.get(photo.url).expect(200).expect('Content-Type', /image/);
});

describe('on a public server', () => {
  const published = useServer({ PUBLIC_URL: 'https://cantera.example/', RATE_LIMITS: 'on' });

  test('links start with PUBLIC_URL', async () => {
    const { body } = await (await published.club()).post('/me/share').expect(201);
    expect(body.url).toMatch(/^https:\/\/cantera\.example\/s\/[0-9a-f]{32}$/);
    expect((await open(new URL(body.url).pathname, 'es', published)).text).toContain(`content="${body.url}"`);
    expect((await published.visitor.get('/about')).body.origin).toBe('https://cantera.example');
  });

  test('pages are limited by address', async () => {
    for (let count = 0; count < PAGES_PER_MINUTE; count++) await open('/o/1', 'es', published).expect(404);
    const refusal = await open('/o/1', 'es', published).expect(429).expect('Content-Type', /html/);
    expect(refusal.text).toContain(String(PAGES_PER_MINUTE));
  });
});
