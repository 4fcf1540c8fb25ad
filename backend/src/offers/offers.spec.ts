import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { times, useServer, type Actor } from '../../test/harness';
import { applyTo, draftOffer, NEXT_YEAR, offerFields, publishOffer } from '../../test/offers';
import { AccountLifecycle } from '../common/account-lifecycle';
import { OfferCloser } from './offer-closer';

const server = useServer();
const statusOf = async (reader: Actor, id: string) =>
  (await reader.get(`/offers/${id}`).expect(200)).body.status;
const opensOf = async (reader: Actor) => (await reader.get('/me')).body.usage.offerOpens;
const ownIds = async (club: Actor, status?: string) =>
  (await club.get('/me/offers', { status }).expect(200)).body.items.map(({ id }) => id);
const statusCodes = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

describe('editing', () => {
  test('an offer goes from draft to open to closed, can open again, and is deleted', async () => {
    const [club, player] = [await server.club(), await server.player()];
    const id = await draftOffer(club);
    await club.post(`/offers/${id}/close`).expect(200);
    expect(await ownIds(club, 'draft')).toEqual([id]);
    await player.get(`/offers/${id}`).expect(404);
    await player.post(`/offers/${id}/applications`).expect(404);

    await club.post(`/offers/${id}/publish`).expect(200);
    await club.patch(`/offers/${id}`, { title: 'Central', requirements: '' }).expect(200);
    expect((await player.get(`/offers/${id}`)).body).toMatchObject({
      title: 'Central',
      requirements: null,
      status: 'open',
      applied: false,
      club: { id: club.id },
    });
    expect((await club.post(`/offers/${id}/close`)).body.status).toBe('closed');
    expect([await ownIds(club, 'open'), await ownIds(club, 'closed')]).toEqual([[], [id]]);
    expect((await club.post(`/offers/${id}/publish`)).body.status).toBe('open');

    await club.delete(`/offers/${id}`).expect(204);
    await club.get(`/offers/${id}`).expect(404);
    await club.post(`/offers/${id}/publish`).expect(404);
    expect([await ownIds(club), await ownIds(club, 'deleted')]).toEqual([[], []]);
  });

  test.each([
    ['positionCode', { positionCode: 'point_guard' }],
    ['positionCode', { targetRole: 'coach', positionCode: 'goalkeeper' }],
    ['specialty', { specialty: 'Rodilla' }],
    ['categoryCode', { categoryCode: 'nothing' }],
    ['ageMax', { ageMin: 22, ageMax: 18 }],
    ['closesAt', { closesAt: '2020-01-01' }],
    ['closesAt', { closesAt: '1000-01-01' }],
    ['closesAt', { closesAt: `${NEXT_YEAR}-02-30` }],
    ['description', { description: 'x'.repeat(4001) }],
    ['description', { description: null }],
    ['lat', { lat: 41.39, lng: 2.16 }],
    ['lat', { lat: -90, lng: 180 }],
  ])('a bad %s is refused by name, when made and when changed', async (field, fields) => {
    const club = await server.club();
    const made = await club.post('/offers', offerFields(fields)).expect(400);
    const changed = await club.patch(`/offers/${await draftOffer(club)}`, fields).expect(400);
    expect([Object.keys(made.body.fields), Object.keys(changed.body.fields)]).toEqual([[field], [field]]);
  });

  test('a pin may lie a little outside its region, or on an island of it', async () => {
    const club = await server.club();
    await draftOffer(club, { lat: 39.86, lng: -4.03 });
    await draftOffer(club, { region: 'ES-PM', lat: 38.91, lng: 1.43 });
  });

  test('a new sport or role clears what belonged to the old one', async () => {
    const club = await server.club();
    const id = await draftOffer(club, { positionCode: 'goalkeeper', categoryCode: 'senior' });
    const { body } = await club.patch(`/offers/${id}`, { sport: 'basketball' }).expect(200);
    expect(body).toMatchObject({ positionCode: null, categoryCode: null });
    await club.patch(`/offers/${id}`, {}).expect(200);
  });

  test('only its club changes an offer', async () => {
    const [club, rival, player] = [await server.club(), await server.club(), await server.player()];
    const [open, draft] = [await publishOffer(club), await draftOffer(club)];
    await player.post('/offers', offerFields()).expect(403);
    await rival.patch(`/offers/${open}`, { title: 'Mía' }).expect(403);
    await rival.post(`/offers/${open}/close`).expect(403);
    await rival.delete(`/offers/${open}`).expect(403);
    for (const id of [draft, randomUUID(), 'nonsense']) await rival.post(`/offers/${id}/publish`).expect(404);
  });
});

describe('closing', () => {
  test.each([
    [{ region: 'ES-M' }, `${NEXT_YEAR}-06-30T22:00:00Z`],
    [{ region: 'ES-TF', lat: 28.46, lng: -16.25 }, `${NEXT_YEAR}-06-30T23:00:00Z`],
    [{ region: 'MX-BCN', lat: 32.62, lng: -115.45 }, `${NEXT_YEAR}-07-01T07:00:00Z`],
  ])('the last day of %j ends at %s, for every route at once', async (place, end) => {
    const [club, early, late] = [await server.club(), await server.player(), await server.player()];
    const id = await publishOffer(club, place);
    const timesListed = async () => {
      const queries = [{ region: place.region }, { lat: 40.42, lng: -3.7, ...place, region: undefined }];
      const pages = await Promise.all(queries.map((query) => late.get('/offers', query).expect(200)));
      return pages.filter(({ body }) => body.items.some((offer) => offer.id === id)).length;
    };
    server.clock.set(end);
    server.clock.advance(-60_000);
    await applyTo(early, id);
    expect(await timesListed()).toBe(2);

    server.clock.set(end);
    expect(await timesListed()).toBe(0);
    expect(await statusOf(club, id)).toBe('closed');
    expect((await late.post(`/offers/${id}/applications`).expect(409)).body.code).toBe('offer_closed');
    expect(await server.db.all(sql`SELECT id FROM applications WHERE "applicantId" = ${late.id}`)).toEqual(
      [],
    );
    await club.post(`/offers/${id}/publish`).expect(400);
    await club.patch(`/offers/${id}`, { title: 'Sin fecha nueva' }).expect(200);
  });

  test('the nightly job retires expired offers only', async () => {
    const club = await server.club();
    const expired = await publishOffer(club, { closesAt: `${NEXT_YEAR}-01-01` });
    await publishOffer(club);
    server.clock.set(`${NEXT_YEAR}-01-03T00:00:00Z`);
    await server.app.get(OfferCloser).retireExpired();
    const retired = sql`SELECT id FROM offers WHERE "clubId" = ${club.id} AND status = 'closed' AND cell IS NULL`;
    expect(await server.db.all(retired)).toEqual([{ id: expired }]);
  });

  test.each(['suspended', 'deleted'] as const)("a %s club's offers close", async (stage) => {
    const club = await server.club();
    const id = await publishOffer(club);
    await server.app.get(AccountLifecycle).enter(stage, club.id);
    expect(await server.db.one(sql`SELECT status FROM offers WHERE id = ${id}`)).toEqual({
      status: 'closed',
    });
  });
});

describe('the cap on open offers', () => {
  test.each([
    ['free', 2],
    ['gold', 10],
    ['star', 20],
  ])('20 parallel requests on the %s plan open %i', async (plan, opened) => {
    const club = await server.club({ plan });
    const drafts = await times(20, () => draftOffer(club));
    const replies = await times(20, (index) => club.post(`/offers/${drafts[index]}/publish`));
    expect(statusCodes(replies)).toEqual([...Array(opened).fill(200), ...Array(20 - opened).fill(402)]);
    expect((await club.get('/me/offers')).body.openCount).toBe(opened);
  });

  test('an expired offer frees its place, and a later date does not bring it back past the cap', async () => {
    const club = await server.club();
    const expired = await publishOffer(club, { closesAt: `${NEXT_YEAR}-01-01` });
    server.clock.set(`${NEXT_YEAR}-01-03T00:00:00Z`);
    const [open] = [await publishOffer(club), await publishOffer(club)];
    const { body } = await club.patch(`/offers/${expired}`, { closesAt: `${NEXT_YEAR}-12-01` }).expect(200);
    expect(body.status).toBe('closed');
    const refused = await club.post(`/offers/${expired}/publish`).expect(402);
    expect(refused.body).toMatchObject({ code: 'plan_limit', limit: 'open_offers' });
    await club.post(`/offers/${open}/close`);
    await club.post(`/offers/${expired}/publish`).expect(200);
  });

  test('a lapsed plan keeps its open offers and publishes no more', async () => {
    const club = await server.club({ plan: 'gold' });
    const [id] = await times(3, () => publishOffer(club));
    await server.setProfile(club.id, { planRenewsAt: Date.now() - 1 });
    await club.post(`/offers/${await draftOffer(club)}/publish`).expect(402);
    await club.post(`/offers/${id}/publish`).expect(200);
    expect((await club.patch(`/offers/${id}`, { title: 'Sigue abierta' })).body.status).toBe('open');
  });
});

describe('offer opens', () => {
  let ids: string[];
  beforeAll(async () => {
    const club = await server.club({ plan: 'star' });
    ids = await times(20, () => publishOffer(club));
  });

  test('20 parallel opens and applications never give an 11th, and the rest leak no text', async () => {
    const player = await server.player();
    const replies = await times(20, (index) =>
      index % 2 ? player.get(`/offers/${ids[index]}`) : player.post(`/offers/${ids[index]}/applications`),
    );
    expect(replies.filter(({ ok }) => ok)).toHaveLength(10);
    expect(replies.filter(({ status }) => status === 402)).toHaveLength(10);
    expect(await opensOf(player)).toBe(10);
    const sent = await player.get('/me/applications');
    expect(sent.body.items).toHaveLength(replies.filter(({ status }) => status === 201).length);
    const others = [sent, await player.get('/offers'), await player.get('/offers', { lat: 40.4, lng: -3.7 })];
    for (const { text } of [...others, ...replies.filter(({ ok }) => !ok)])
      expect(text).not.toMatch(/Entrenamos|Ficha/);
  });

  test('an offer counts once a month, and never again once applied to', async () => {
    const player = await server.professional();
    await times(3, () => player.get(`/offers/${ids[0]}`).expect(200));
    const application = await applyTo(player, ids[1]);
    await player.patch(`/applications/${application.id}`, { status: 'withdrawn' }).expect(200);
    expect(await opensOf(player)).toBe(2);

    server.clock.advance(32 * 86_400_000);
    await player.get(`/offers/${ids[1]}`).expect(200);
    await applyTo(player, ids[1]);
    expect(await opensOf(player)).toBe(0);
    await player.get(`/offers/${ids[0]}`).expect(200);
    expect(await opensOf(player)).toBe(1);
  });

  test('Pro and clubs have no limit', async () => {
    for (const reader of [await server.player({ plan: 'pro' }), await server.club()])
      await times(12, (index) => reader.get(`/offers/${ids[index]}`).expect(200));
  });

  test('a closed offer costs nothing, and keeps its text for those who applied', async () => {
    const [club, applicant, player] = [await server.club(), await server.player(), await server.player()];
    const id = await publishOffer(club);
    await applyTo(applicant, id);
    await club.post(`/offers/${id}/close`);
    expect((await player.get(`/offers/${id}`)).body).toMatchObject({ status: 'closed', description: null });
    expect(await opensOf(player)).toBe(0);
    expect((await applicant.get(`/offers/${id}`)).body.description).toMatch('Entrenamos');
  });
});
