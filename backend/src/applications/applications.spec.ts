import fc from 'fast-check';
import sql from 'sql-template-tag';
import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Notifier } from '../notifications/notifier';

const server = useServer();
const itemsOf = async (reader: Actor, path: string) => (await reader.get(path).expect(200)).body.items;
const setStatus = (actor: Actor, id: string, status: string) =>
  actor.patch(`/applications/${id}`, { status });

async function meeting(offer?: object) {
  const [club, player] = [await server.club(), await server.player()];
  const offerId = await publishOffer(club, offer);
  return { club, player, offerId, path: `/offers/${offerId}/applications` };
}

test.each(['free', 'pro'])(
  '20 parallel taps on %s give one application, chat and notification',
  async (plan) => {
    const { club, offerId, path } = await meeting();
    const player = await server.player({ plan });
    const [first, ...repeats] = await times(20, () => applyTo(player, offerId, ' Hola '));
    expect(repeats).toEqual(Array(19).fill(first));
    expect(await itemsOf(club, path)).toMatchObject([{ id: first.id, status: 'submitted', note: 'Hola' }]);
    expect(await itemsOf(club, '/conversations')).toMatchObject([{ id: first.conversationId, offerId }]);
    expect(await itemsOf(club, '/notifications')).toMatchObject([
      { type: 'application', targetId: first.id },
    ]);
    expect((await player.get(`/offers/${offerId}`)).body).toMatchObject({
      applied: true,
      application: first,
    });
  },
);

test('a failure at the last step leaves no application, chat or spent open', async () => {
  const { player, path } = await meeting();
  jest
    .spyOn(server.app.get(Notifier), 'send')
    .mockRejectedValueOnce(Object.assign(new Error(), { status: 409 }));
  await player.post(path).expect(409);
  expect([await itemsOf(player, '/me/applications'), await itemsOf(player, '/conversations')]).toEqual([
    [],
    [],
  ]);
  expect((await player.get('/me')).body.usage.offerOpens).toBe(0);
});

test('the club decides and undoes, and the applicant hears of each change once', async () => {
  const { club, player, offerId, path } = await meeting();
  const { id } = await applyTo(player, offerId);
  for (const status of ['shortlisted', 'shortlisted', 'submitted', 'rejected'])
    expect((await setStatus(club, id, status).expect(200)).body.status).toBe(status);
  const heard = (await itemsOf(player, '/notifications')).map(({ detail }) => detail.status);
  expect(heard).toEqual(['rejected', 'submitted', 'shortlisted']);
  expect((await club.get(path, { status: 'submitted' })).body).toMatchObject({
    items: [],
    counts: { submitted: 0, shortlisted: 0, rejected: 1, withdrawn: 0 },
  });

  await setStatus(player, id, 'withdrawn').expect(409);
  expect(await applyTo(player, offerId)).toMatchObject({ id, status: 'rejected' });
});

test('the applicant withdraws and applies again, in the same chat', async () => {
  const { club, player, offerId } = await meeting();
  const first = await applyTo(player, offerId);
  await times(5, () => setStatus(player, first.id, 'withdrawn').expect(200));
  expect((await player.get(`/offers/${offerId}`)).body.applied).toBe(false);
  await setStatus(club, first.id, 'shortlisted').expect(409);

  const second = await applyTo(player, offerId);
  expect(second.conversationId).toBe(first.conversationId);
  expect(await itemsOf(player, '/me/applications')).toMatchObject([
    { id: second.id, status: 'submitted' },
    { id: first.id, status: 'withdrawn' },
  ]);
  const heard = (await itemsOf(club, '/notifications')).map(({ type }) => type);
  expect(heard).toEqual(['application', 'status', 'application']);
});

test('of a withdrawal and a rejection at once, one wins', async () => {
  await times(5, async () => {
    const { club, player, offerId } = await meeting();
    const { id } = await applyTo(player, offerId);
    const replies = await Promise.all([setStatus(player, id, 'withdrawn'), setStatus(club, id, 'rejected')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

test('each side makes only its own changes, and strangers none', async () => {
  const { club, player, offerId, path } = await meeting();
  const { id } = await applyTo(player, offerId);
  const [rival, stranger] = [await server.club(), await server.player()];
  await setStatus(player, id, 'shortlisted').expect(403);
  await setStatus(club, id, 'withdrawn').expect(403);
  await setStatus(club, id, 'hired').expect(400);
  await setStatus(rival, id, 'rejected').expect(404);
  await setStatus(stranger, id, 'withdrawn').expect(404);
  await rival.get(path).expect(404);
  await rival.post(path).expect(403);
  await player.get(path).expect(403);
  await stranger.post(path, { note: 'x'.repeat(1001) }).expect(400);
  await club.get(path, { cursor: `99999999999_${id}` }).expect(400);
});

test('an application is seen once the club has listed it, which spends no profile open', async () => {
  const { club, player, offerId, path } = await meeting();
  await applyTo(player, offerId);
  expect(await itemsOf(club, '/me/offers')).toMatchObject([{ unseen: 1, counts: { submitted: 1 } }]);
  expect(await itemsOf(player, '/me/applications')).toMatchObject([{ seenAt: null }]);

  const listed = await club.get(path);
  expect(listed.body.items).toMatchObject([{ seenAt: null, applicant: { id: player.id } }]);
  expect(listed.text).not.toMatch(/birthDate|2000-05-10|@example\.com/);
  expect(await itemsOf(player, '/me/applications')).toMatchObject([{ seenAt: expect.any(String) }]);
  expect(await itemsOf(club, '/me/offers')).toMatchObject([{ unseen: 0 }]);
  expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
});

test('applicants page by their number of ticks, then newest first', async () => {
  const criteria = { positionCode: 'goalkeeper', categoryCode: 'senior', level: 'regional', branch: 'women' };
  const { club, offerId, path } = await meeting({ ...criteria, ageMin: 20, ageMax: 25 });
  const profile = fc.record({
    positionCode: fc.option(fc.constant('goalkeeper'), { freq: 2 }),
    categoryCode: fc.option(fc.constant('senior'), { freq: 2 }),
    level: fc.constantFrom('regional', 'amateur', null),
    branch: fc.constantFrom('women', 'men', null),
    birthDate: fc.integer({ min: 18, max: 28 }).map((age) => `${new Date().getFullYear() - age}-01-01`),
  });
  for (const fields of fc.sample(profile, { seed: 3, numRuns: 45 }))
    await applyTo(await server.player(fields), offerId);
  await applyTo(await server.professional({ sport: 'handball' }), offerId);

  const listed = await everyPage(club, path);
  const ticks = ({ fit }) => Object.values(fit).filter(Boolean).length;
  expect(new Set(listed.map(({ id }) => id)).size).toBe(46);
  expect(listed).toEqual(listed.toSorted((a, b) => ticks(b) - ticks(a) || (a.id < b.id ? 1 : -1)));
  expect(ticks(listed[45])).toBe(0);
  for (const { fit, applicant } of listed) expect(fit.age).toBe(applicant.age >= 20 && applicant.age <= 25);
});

test('deleting an offer keeps its applications', async () => {
  const { club, player, offerId, path } = await meeting();
  const { id } = await applyTo(player, offerId);
  await club.delete(`/offers/${offerId}`).expect(204);
  expect(await itemsOf(player, '/me/applications')).toMatchObject([{ id, offer: { deleted: true } }]);
  expect(await itemsOf(club, '/me/offers?status=deleted')).toMatchObject([{ id: offerId }]);
  expect(await itemsOf(club, path)).toMatchObject([{ id }]);
  await setStatus(club, id, 'shortlisted').expect(200);
});

test.each(['club', 'player'] as const)(
  'a block by the %s hides offers and applications both ways',
  async (by) => {
    const { club, player, offerId, path } = await meeting({ region: 'ES-SO', lat: 41.76, lng: -2.47 });
    const { id } = await applyTo(player, offerId);
    const [blocker, blocked] = by === 'club' ? [club, player] : [player, club];
    await blocker.put(`/blocks/${blocked.id}`);

    for (const list of ['/offers?region=ES-SO', '/offers?lat=41.76&lng=-2.47&radiusKm=5'])
      expect(await itemsOf(player, list)).not.toContainEqual(expect.objectContaining({ id: offerId }));
    await player.get(`/offers/${offerId}`).expect(404);
    await player.post(path).expect(404);
    expect(await itemsOf(player, '/me/applications')).toEqual([]);
    expect((await club.get(path)).body).toMatchObject({ items: [], counts: { submitted: 0 } });
    expect(await itemsOf(club, '/me/offers')).toMatchObject([{ unseen: 0, counts: { submitted: 0 } }]);
    await setStatus(club, id, 'rejected').expect(404);
    await setStatus(player, id, 'withdrawn').expect(404);
  },
);

test('deleting an account withdraws its applications', async () => {
  const { player, offerId } = await meeting();
  const { id } = await applyTo(player, offerId);
  await server.app.get(AccountLifecycle).enter('deleted', player.id);
  expect(await server.db.one(sql`SELECT status FROM applications WHERE id = ${id}`)).toEqual({
    status: 'withdrawn',
  });
});
