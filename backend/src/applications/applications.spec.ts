import fc from 'fast-check';
import sql from 'sql-template-tag';
import { itemsOf, setStatus } from '../../test/applications';
import { everyPage, PASSWORD, times, useServer } from '../../test/harness';
import { applyTo, NEXT_YEAR, publishOffer } from '../../test/offers';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Notifier } from '../notifications/notifier';

const server = useServer();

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

test('a retry brings its note, unless the club has read an earlier one', async () => {
  const { club, player, offerId, path } = await meeting();
  for (const note of [undefined, 'Hloa', 'Hola', undefined]) await applyTo(player, offerId, note);
  expect(await itemsOf(club, path)).toMatchObject([{ note: 'Hola' }]);
  await applyTo(player, offerId, 'Otra cosa');
  expect(await itemsOf(club, path)).toMatchObject([{ note: 'Hola' }]);
});

test('a failure at the last step leaves no application, chat or spent open', async () => {
  const { player, path } = await meeting();
  jest
    .spyOn(server.app.get(Notifier), 'sendMany')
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
  // The second application of the day raises no notice.
  expect(heard).toEqual(['status', 'application']);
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

test('the order follows a change of profile, a change of offer and a birthday', async () => {
  const { club, player: keeper, offerId, path } = await meeting({ positionCode: 'goalkeeper' });
  const other = await server.player({ birthDate: '2000-06-01' });
  for (const player of [keeper, other]) await applyTo(player, offerId);
  const first = async () => (await itemsOf(club, path))[0].applicant.id;
  server.clock.set(`${NEXT_YEAR}-05-09T12:00:00Z`);
  expect(await first()).toBe(other.id);
  await keeper.patch('/me', { positionCode: 'goalkeeper' }).expect(200);
  expect(await first()).toBe(keeper.id);
  await club.patch(`/offers/${offerId}`, { positionCode: null, ageMin: NEXT_YEAR - 2000 }).expect(200);
  expect(await first()).toBe(other.id);
  server.clock.set(`${NEXT_YEAR}-05-10T12:00:00Z`);
  expect(await first()).toBe(keeper.id);
});

test("distances are from the offer's pin, and to a minor from the coarse grid", async () => {
  const { club, offerId, path } = await meeting({ lat: 40.4, lng: -3.7 });
  const home = { lat: 40.44, lng: -3.7 };
  for (const fields of [{}, home, { ...home, birthDate: `${NEXT_YEAR - 17}-01-01` }])
    await applyTo(await server.player(fields), offerId);
  expect((await itemsOf(club, path)).map(({ applicant }) => applicant.distanceKm)).toEqual([0, 4, undefined]);
});

test('notices and the chat name each offer, and where its application stands now', async () => {
  const { club, player, offerId: first } = await meeting({ title: 'Portera' });
  const second = await publishOffer(club, { title: 'Central' });
  const [{ id, conversationId }] = [await applyTo(player, first), await applyTo(player, second)];
  await setStatus(club, id, 'shortlisted').expect(200);

  expect(await itemsOf(club, '/notifications')).toMatchObject([
    { offer: { id: second, title: 'Central' }, applicationStatus: 'submitted' },
    { offer: { id: first, title: 'Portera' }, applicationStatus: 'shortlisted' },
  ]);
  expect(await itemsOf(player, '/notifications')).toMatchObject([{ offer: { title: 'Portera' } }]);
  expect(await itemsOf(player, '/me/applications', { offerId: first })).toMatchObject([{ id }]);
  for (const member of [club, player]) {
    expect((await member.get(`/conversations/${conversationId}`)).body.offers).toMatchObject([
      { title: 'Central', applicationStatus: 'submitted' },
      { title: 'Portera', applicationStatus: 'shortlisted' },
    ]);
  }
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

test('counts drop those who are suspended, leave or turn out to be minors after being listed', async () => {
  const { club, player: staying, offerId, path } = await meeting();
  const [suspended, deleted, minor] = await times(3, () => server.player());
  const [, , , { id }] = await Promise.all(
    [staying, suspended, deleted, minor].map((each) => applyTo(each, offerId)),
  );
  await setStatus(minor, id, 'withdrawn').expect(200);
  expect((await club.get(path)).body.counts).toMatchObject({ submitted: 3, withdrawn: 1 });

  const report = await staying.post('/reports', {
    targetType: 'user',
    targetId: suspended.id,
    reason: 'Spam',
  });
  await (
    await server.moderator()
  )
    .patch(`/staff/reports/${report.body.id}`, { outcome: 'suspended', reason: 'Spam' })
    .expect(200);
  await deleted.delete('/me', { password: PASSWORD }).expect(204);
  await minor.patch('/me', { birthDate: `${NEXT_YEAR - 17}-01-01` }).expect(200);
  const counts = { submitted: 1, withdrawn: 0 };
  expect(await itemsOf(club, '/me/offers')).toMatchObject([{ counts }]);
  expect((await club.get(path)).body).toMatchObject({ counts, items: [{ applicantId: staying.id }] });
});

test('deleting an account withdraws its applications', async () => {
  const { player, offerId } = await meeting();
  const { id } = await applyTo(player, offerId);
  await server.app.get(AccountLifecycle).enter('deleted', player.id);
  expect(await server.db.one(sql`SELECT status FROM applications WHERE id = ${id}`)).toEqual({
    status: 'withdrawn',
  });
});
