import { usualSigningSeason } from '@cantera/domain/applications/signing-season';
import { itemsOf, oneApplicant, setStatus } from '../../test/applications';
import { times, useServer } from '../../test/harness';
import { NEXT_YEAR } from '../../test/offers';

const server = useServer();

async function signed(verified = true, terms?: object) {
  const scene = await oneApplicant(server, {
    club: { verified, displayName: 'CD Ribera' },
    offer: { positionCode: 'goalkeeper', categoryCode: 'senior' },
  });
  const { season } = (await setStatus(scene.club, scene.id, 'signed', terms).expect(200)).body;
  const addSpell = () => scene.player.post(`/applications/${scene.id}/spell`);
  return { ...scene, season, addSpell, career: () => itemsOf(scene.player, '/me/history') };
}

test.each([
  ['2027-04-30', 'football', 'ES', '2026/27'],
  ['2027-05-01', 'football', 'ES', '2027/28'],
  ['2027-12-31', 'football', 'ES', '2027/28'],
  ['2027-04-30', 'football', 'MX', 'Clausura 2027'],
  ['2027-05-01', 'football', 'MX', 'Apertura 2027'],
  ['2027-05-01', 'baseball', 'MX', '2027'],
] as const)('a signing on %s in %s in %s is for %s', (today, sport, country, season) => {
  expect(usualSigningSeason(today, sport, country)).toBe(season);
});

test('the club gets the usual season, or types another', async () => {
  const { club, id } = await oneApplicant(server);
  server.clock.set(`${NEXT_YEAR}-05-02T12:00:00Z`);
  const sign = (season?: string) => setStatus(club, id, 'signed', { season });
  const startYear = async (season?: string) => (await sign(season).expect(200)).body.season.slice(0, 5);
  expect(await startYear()).toBe(`${NEXT_YEAR}/`);
  expect(await startYear(`${NEXT_YEAR - 1}-${NEXT_YEAR}`)).toBe(`${NEXT_YEAR - 1}/`);
  expect(await startYear()).toBe(`${NEXT_YEAR - 1}/`);
  for (const season of ['pronto', `${NEXT_YEAR + 5}`])
    expect((await sign(season).expect(400)).body.fields).toHaveProperty('season');
});

test('a tap makes one confirmed spell, as things stood at the signing, and nothing does before it', async () => {
  const { club, player, offerId, id, season, addSpell, career } = await signed();
  await club.patch(`/offers/${offerId}`, { sport: 'handball' }).expect(200);
  await player.patch('/me', { sport: 'futsal' }).expect(200);
  expect(await career()).toEqual([]);

  const replies = await times(5, () => addSpell().expect(201));
  const spell = replies[0].body;
  expect(replies.map(({ body }) => body.id)).toEqual(Array(5).fill(spell.id));
  expect(await career()).toMatchObject([
    {
      name: 'CD Ribera',
      clubId: club.id,
      season,
      current: true,
      sport: 'football',
      categoryCode: 'senior',
      role: 'goalkeeper',
      confirmation: 'confirmed',
    },
  ]);
  expect(await itemsOf(club, '/me/confirmations', { confirmation: 'confirmed' })).toMatchObject([
    { id: spell.id },
  ]);
  const found = await itemsOf(await server.club(), '/search', {
    confirmed: true,
    playedAt: 'ribera',
    sport: 'futsal',
  });
  expect(found).toMatchObject([{ id: player.id }]);
  expect((await setStatus(player, id, 'withdrawn').expect(409)).body.code).toBe('spell_added');
  await setStatus(club, id, 'signed', { season: '2020/21' }).expect(409);
});

test("an unverified club's signing waits in its queue", async () => {
  const { club, addSpell } = await signed(false);
  const { body } = await addSpell();
  expect(body.confirmation).toBe('pending');
  expect(await itemsOf(club, '/me/confirmations')).toMatchObject([{ id: body.id }]);
});

test('only a signing can be added', async () => {
  const { club, id, addSpell, career } = await signed();
  await setStatus(club, id, 'shortlisted').expect(200);
  await addSpell().expect(409);
  expect(await career()).toEqual([]);
});

test('a repeat never confirms again', async () => {
  const { club, addSpell } = await signed();
  const { id } = (await addSpell()).body;
  await club.patch(`/confirmations/${id}`, { confirmation: 'declined' }).expect(200);
  expect((await addSpell()).body).toMatchObject({ id, confirmation: 'declined' });
});

test.each(['kept', 'deleted'])(
  'undoing the signing takes the confirmation from a %s spell for good',
  async (state) => {
    const { club, player, offerId, id, addSpell, career } = await signed();
    const spell = (await addSpell()).body;
    if (state === 'deleted') await player.delete(`/me/history/${spell.id}`).expect(204);
    await club.post(`/offers/${offerId}/decisions`, { applicationIds: [id], status: 'rejected' }).expect(204);
    await player.post(`/me/history/${spell.id}/restore`).expect(200);
    expect(await career()).toMatchObject([{ id: spell.id, confirmation: 'none' }]);

    await setStatus(club, id, 'signed').expect(200);
    expect((await addSpell()).body).toMatchObject({ id: spell.id, confirmation: 'none' });
  },
);

test('adding the spell while the signing is undone or withdrawn leaves no confirmation without a signing', async () => {
  await times(8, async (round) => {
    const { club, player, id, addSpell, career } = await signed();
    await Promise.all([
      addSpell(),
      round % 2 ? setStatus(club, id, 'rejected') : setStatus(player, id, 'withdrawn'),
    ]);
    const [{ status }] = await itemsOf(player, '/me/applications');
    const confirmed = (await career()).filter(({ confirmation }) => confirmation === 'confirmed');
    expect(confirmed).toHaveLength(status === 'signed' ? 1 : 0);
  });
});
