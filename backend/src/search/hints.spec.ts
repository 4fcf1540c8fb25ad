import { subYears } from 'date-fns/subYears';
import { useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { AccessTokens } from '../auth/access-tokens';
import { PeopleSearch } from './people-search';

const server = useServer();
const MINOR = { birthDate: subYears(new Date(), 15).toISOString().slice(0, 10) };

const search = async (actor: Actor, query: object) => (await actor.get('/search', query).expect(200)).body;

describe('a suggestion', () => {
  let scout: Actor;
  beforeAll(async () => {
    scout = await server.club({ verified: true });
    await server.player({ displayName: 'Lucía Jiménez Martínez', sport: 'futsal' });
  });

  test.each([
    ['gimenez', 'Jiménez'],
    ['luc ximenes', 'luc Jiménez'],
    ['lusia matinez', 'Lucía Martínez'],
  ])('for %s is %s, which finds someone, and no guess is a result', async (q, suggestion) => {
    expect(await search(scout, { q })).toEqual({ items: [], nextCursor: null, suggestion });
    const spelt = await search(scout, { q: suggestion });
    expect([spelt.items.length, spelt.suggestion]).toEqual([1, undefined]);
  });

  test('mends no slip in a word that is the name of someone in sight, and ignores those out of sight', async () => {
    const [stranger, query] = [await server.club(), { q: 'oiarzabal', sport: 'futsal' }];
    await server.player({ displayName: 'Noa Oiartzabal', sport: 'futsal' });
    await server.player({ displayName: 'Eva Oiarzabal', ...MINOR });
    expect((await search(stranger, query)).suggestion).toBe('Oiartzabal');
    expect((await search(scout, query)).suggestion).toBeUndefined();
  });

  test.each([{ q: 'gimenez', sport: 'handball' }, { q: 'gimenez pepa' }, { q: 'zzzzzz' }])(
    'is not made for %j, where no spelling would find anyone',
    async (query) => expect(await search(scout, query)).toEqual({ items: [], nextCursor: null }),
  );
});

describe('suggestions, counts and hints', () => {
  /** All that a searcher can learn of the one person called `surname`, who is alone in `region`. */
  async function tracesOf(searcher: Actor, { surname, username, region }: Record<string, string>) {
    const viewer = await server.app.get(AccessTokens).viewerOf(searcher.token());
    const widening = await searcher
      .get('/search/widening', { region, heightMin: 240, q: surname })
      .expect(200);
    return {
      byName: (await search(searcher, { q: surname })).items.length,
      byUsername: (await search(searcher, { q: `@${username}` })).items.length,
      sameSound: (await search(searcher, { q: surname.replace('B', 'V') })).suggestion,
      slip: (await search(searcher, { q: surname.replace('r', '') })).suggestion,
      widening: widening.body,
      newCount: await server.app.get(PeopleSearch).countNew(viewer, { region }, 0),
    };
  }
  const NONE = { byName: 0, byUsername: 0, widening: { filter: null, count: 0 }, newCount: 0 };
  const shown = (surname: string) => ({
    byName: 1,
    byUsername: 1,
    sameSound: surname,
    slip: surname,
    widening: { filter: 'heightMin', count: 1 },
    newCount: 1,
  });
  async function someone(surname: string, region: string, fields: object = {}) {
    const actor = await server.player({ displayName: `Nora ${surname}`, region, ...fields });
    return { actor, facts: { surname, region, username: actor.username } };
  }

  test('show a minor to their circle alone', async () => {
    const { actor: minor, facts } = await someone('Barrondo', 'ES-SO', MINOR);
    const [followed, appliedTo, fan] = [await server.player(), await server.club(), await server.player()];
    await minor.put(`/follows/${followed.id}`).expect(204);
    await fan.put(`/follows/${minor.id}`).expect(204);
    const application = await applyTo(minor, await publishOffer(appliedTo));

    for (const insider of [await server.club({ verified: true }), followed, appliedTo])
      expect(await tracesOf(insider, facts)).toMatchObject({ byName: 1, sameSound: 'Barrondo', newCount: 1 });
    await minor.patch(`/applications/${application.id}`, { status: 'withdrawn' }).expect(200);
    for (const outsider of [
      await server.club(),
      await server.professional({ verified: true }),
      fan,
      appliedTo,
    ])
      expect(await tracesOf(outsider, facts)).toEqual(NONE);
  });

  test.each([
    ['the searcher', 'Bernaola', 'ES-TE'],
    ['the person', 'Bustorfi', 'ES-AV'],
  ])('show no one across a block made by %s', async (blocker, surname, region) => {
    const [{ actor, facts }, club] = [await someone(surname, region), await server.club({ verified: true })];
    expect(await tracesOf(club, facts)).toEqual(shown(surname));
    await (
      blocker === 'the person' ? actor.put(`/blocks/${club.id}`) : club.put(`/blocks/${actor.id}`)
    ).expect(204);
    expect(await tracesOf(club, facts)).toEqual(NONE);
    expect(await tracesOf(actor, facts)).toEqual(NONE);
  });

  test("count none of a blocked club's offers", async () => {
    const [club, player] = [await server.club(), await server.player()];
    await publishOffer(club);
    const widening = async () =>
      (await player.get('/offers/widening', { clubId: club.id, sport: 'futsal' }).expect(200)).body;
    expect(await widening()).toEqual({ filter: 'sport', count: 1 });
    await club.put(`/blocks/${player.id}`).expect(204);
    expect(await widening()).toEqual({ filter: null, count: 0 });
  });

  test('tell an unverified club of the shield, whether or not it hid anyone', async () => {
    const hint = async (actor: Actor) => (await search(actor, { q: 'nadie' })).minorsHidden;
    expect(await hint(await server.club())).toBe(true);
    expect(await hint(await server.club({ verified: true }))).toBeUndefined();
    expect(await hint(await server.player())).toBeUndefined();
  });
});

test('the filter to remove is the one without which most are found', async () => {
  const [scout, region] = [await server.club(), 'ES-CU'];
  await server.player({ region, level: 'amateur', dominantSide: 'right' });
  await server.player({ region, level: 'regional', dominantSide: 'left' });
  await server.player({ region, level: 'national', dominantSide: 'left' });
  const { body } = await scout
    .get('/search/widening', { region, level: 'amateur', dominantSide: 'left' })
    .expect(200);
  expect(body).toEqual({ filter: 'level', count: 2 });
});
