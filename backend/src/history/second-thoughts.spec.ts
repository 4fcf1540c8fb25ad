import { everyPage, useServer, type Actor } from '../../test/harness';
import { addEntry, answer, asked, confirmed, heardBy } from '../../test/history';

const server = useServer();
const village = (displayName = 'CD Villarriba') => server.club({ displayName, verified: true });

const entryOf = async (owner: Actor, id: string) =>
  (await owner.get('/me/history')).body.items.find((entry: { id: string }) => entry.id === id);
const change = async (owner: Actor, id: string, changes: object, status = 200) => {
  const { version } = await entryOf(owner, id);
  return (await owner.patch(`/me/history/${id}`, { ...changes, version }).expect(status)).body;
};

test.each([
  [{ endSeason: '2029/30' }, 'confirmed'],
  [{ endSeason: '2030/31' }, 'confirmed'],
  [{ current: false }, 'confirmed'],
  [{ endSeason: '2031/32' }, 'none'],
  [{ season: '2027/28', endSeason: '2030/31' }, 'none'],
])('ending a current spell with %j leaves it %s', async (changes, confirmation) => {
  server.clock.set('2031-03-01T12:00:00Z');
  const [owner, club] = [await server.player(), await village()];
  const { id } = await confirmed(owner, club, { season: '2028/29', current: true });
  expect(await change(owner, id, changes)).toMatchObject({ current: false, confirmation });
  expect((await change(owner, id, { current: true })).confirmation).toBe('none');
});

describe('a trophy is never confirmed by a club that it was not won with', () => {
  async function scene(spellFields: (club: Actor) => object) {
    const [owner, club, rival] = [await server.player(), await village(), await village('UD Villabajo')];
    const spell = await addEntry(owner, spellFields(club));
    const trophy = await confirmed(owner, club, { kind: 'trophy', name: 'Copa', spellId: spell.id });
    return { owner, club, rival, spell, trophy };
  }
  const linked = (club: Actor) => ({ clubId: club.id });

  test('moved to a spell at another club, it follows that spell', async () => {
    const { owner, rival, trophy } = await scene(linked);
    const elsewhere = await addEntry(owner, { clubId: rival.id });
    expect(await change(owner, trophy.id, { spellId: elsewhere.id })).toMatchObject({
      confirmation: 'none',
      confirmedBy: null,
      clubId: rival.id,
    });
  });

  test('moved to a spell with no linked club, it keeps the mark only under the same name', async () => {
    const { owner, club, trophy } = await scene(linked);
    for (const fields of [linked(club), { name: 'C.D. Villarriba' }]) {
      const { id: spellId } = await addEntry(owner, fields);
      expect((await change(owner, trophy.id, { spellId })).confirmation).toBe('confirmed');
    }
    expect((await change(owner, trophy.id, { spellId: null })).confirmation).toBe('confirmed');
    const { id: spellId } = await addEntry(owner);
    expect(await change(owner, trophy.id, { spellId })).toMatchObject({ confirmation: 'none', clubId: null });
  });

  test('going back to a version at another club drops the mark', async () => {
    const [owner, club] = [await server.player(), await village()];
    const [first, second] = [await addEntry(owner), await addEntry(owner, linked(club))];
    const { id } = await addEntry(owner, { kind: 'trophy', spellId: first.id, clubId: club.id });
    await change(owner, id, { spellId: second.id });
    await owner.post(`/me/history/${id}/confirmation`).expect(200);
    await answer(club, id, 'confirmed').expect(200);
    const { body } = await owner.post(`/me/history/${id}/restore`, { version: 1 }).expect(200);
    expect(body).toMatchObject({ spellId: first.id, confirmation: 'none' });
  });

  test("when its spell becomes another club's, it loses the mark and cannot ask again", async () => {
    const { owner, club, rival, spell, trophy } = await scene(() => ({ name: 'CD Villarriba' }));
    await change(owner, spell.id, linked(club));
    expect((await entryOf(owner, trophy.id)).confirmation).toBe('confirmed');
    await change(owner, spell.id, linked(rival));
    expect((await entryOf(owner, trophy.id)).confirmation).toBe('none');
    await owner.post(`/me/history/${trophy.id}/confirmation`).expect(400);
  });

  test('renaming its unlinked spell drops the mark', async () => {
    const { owner, spell, trophy } = await scene(() => ({ name: 'CD Villarriba' }));
    await change(owner, spell.id, { name: 'Real Capital' });
    expect((await entryOf(owner, trophy.id)).confirmation).toBe('none');
  });

  test("it cannot link a club other than its spell's", async () => {
    const { owner, rival, spell, trophy } = await scene(linked);
    expect((await change(owner, trophy.id, { clubId: rival.id }, 400)).fields).toHaveProperty('clubId');
    await owner
      .post('/me/history', {
        kind: 'trophy',
        name: 'Copa',
        season: '2019',
        spellId: spell.id,
        clubId: rival.id,
      })
      .expect(400);
  });
});

test('a club undoes either answer, and confirms what it had declined', async () => {
  const [owner, club] = [await server.player(), await village()];
  const { id } = await asked(owner, club);
  for (const given of ['declined', 'confirmed']) {
    await answer(club, id, given).expect(200);
    expect((await answer(club, id, 'pending').expect(200)).body).toMatchObject({ name: 'Real Capital' });
    expect(await everyPage(club, '/me/confirmations')).toMatchObject([{ id, confirmedBy: null }]);
  }
  expect(await heardBy(server, owner)).toEqual(['declined', 'confirmed', 'none']);
  await answer(club, id, 'declined').expect(200);
  expect((await answer(club, id, 'confirmed').expect(200)).body.confirmation).toBe('confirmed');
});

test.each(['club', 'owner'])(
  'during a block by the %s, a club can only take a confirmation back',
  async (blocker) => {
    const [owner, club] = [await server.player({ displayName: 'Ana Ruiz' }), await village()];
    const [kept, waiting] = [await confirmed(owner, club), await asked(owner, club)];
    await (blocker === 'club' ? club.put(`/blocks/${owner.id}`) : owner.put(`/blocks/${club.id}`)).expect(
      204,
    );
    await owner.patch('/me', { displayName: 'Otro Nombre' }).expect(200);
    const listed = () => everyPage(club, '/me/confirmations', { confirmation: 'confirmed' });
    expect((await listed()).map(({ id, blocked, owner }) => ({ id, blocked, owner }))).toEqual([
      { id: kept.id, blocked: true, owner: { displayName: 'Ana Ruiz' } },
    ]);
    for (const given of ['confirmed', 'declined', 'pending', 'none'])
      await answer(club, waiting.id, given).expect(404);
    for (const given of ['declined', 'pending']) await answer(club, kept.id, given).expect(404);
    await answer(club, kept.id, 'none').expect(200);
    expect([await listed(), (await entryOf(owner, kept.id)).confirmation]).toEqual([[], 'none']);
    expect(await heardBy(server, owner)).toEqual(['confirmed']);
  },
);

describe.each([true, false])('with a verified account: %s', (verified) => {
  async function scene() {
    const [owner, moderator] = [await server.player(), await server.moderator()];
    const { id } = await addEntry(owner, { federated: true });
    await server.setProfile(owner.id, { verified });
    const alerts = async () =>
      (await everyPage(moderator, '/staff/history-alerts')).filter(({ userId }) => userId === owner.id);
    async function deleteAndUndo() {
      await owner.delete(`/me/history/${id}`).expect(204);
      expect((await alerts())[0].changes.at(-1)).toMatchObject({ entryId: id, after: null });
      await owner.post(`/me/history/${id}/restore`).expect(200);
    }
    return { owner, id, alerts, deleteAndUndo };
  }

  test('a change that is undone alerts no one', async () => {
    const { owner, id, alerts, deleteAndUndo } = await scene();
    await deleteAndUndo();
    expect(await alerts()).toEqual([]);
    await change(owner, id, { federated: false });
    await change(owner, id, { federated: true });
    expect(await alerts()).toEqual([]);
  });

  test('undoing one change leaves the others in the alert', async () => {
    const { owner, id, alerts, deleteAndUndo } = await scene();
    await change(owner, id, { name: 'Peñón' });
    await deleteAndUndo();
    expect(await alerts()).toMatchObject([{ changes: [{ after: { name: 'Peñón' } }] }]);
  });
});
