import { PASSWORD, useServer, type Actor } from '../../test/harness';
import { draftOffer, publishOffer } from '../../test/offers';
import { picture, upload } from '../../test/uploads';

const server = useServer();

describe('first steps', () => {
  const stepsLeft = async (actor: Actor) =>
    (await actor.get('/me/first-steps').expect(200)).body.items.flatMap(({ name, done }) =>
      done ? [] : name,
    );
  const uploaded = async (actor: Actor, kind: 'photo' | 'id_document') =>
    (await upload(actor, kind, await picture(40, 40).toBuffer())).body;

  async function expectEachToTickOff(actor: Actor, steps: Record<string, () => PromiseLike<unknown>>) {
    const all = {
      photo: async () => actor.patch('/me', { photoUrl: (await uploaded(actor, 'photo')).url }),
      ...steps,
      recoveryCode: () => actor.post('/me/recovery-code', { password: PASSWORD }),
    };
    for (const [index, take] of Object.values(all).entries()) {
      expect(await stepsLeft(actor)).toEqual(Object.keys(all).slice(index));
      await take();
    }
    expect(await stepsLeft(actor)).toEqual([]);
  }

  test("a person's tick themselves off", async () => {
    const [player, offerId] = [await server.player(), await publishOffer(await server.club())];
    await expectEachToTickOff(player, {
      career: () => player.post('/me/history', { kind: 'club', name: 'CD Este', season: '2019/20' }),
      offers: () => player.get(`/offers/${offerId}`),
    });
  });

  test("a club's tick themselves off, and a draft is not a first offer", async () => {
    const club = await server.club();
    await draftOffer(club);
    await expectEachToTickOff(club, {
      firstOffer: () => publishOffer(club),
      verification: async () =>
        club.post('/me/verification', {
          docKey: (await uploaded(club, 'id_document')).key,
          licenceNumber: '1',
        }),
    });
  });
});

test('an unlinked spell is matched with the verified clubs of its name and sport', async () => {
  const player = await server.player();
  const spellAt = async (name: string, season: string) =>
    (await player.post('/me/history', { kind: 'club', name, season }).expect(201)).body.id;
  const matches = async () =>
    (await player.get('/me/club-matches').expect(200)).body.items.map(({ club, entryIds }) => [
      club.id,
      entryIds,
    ]);
  const [first, second, other] = [
    await spellAt('C.D. Alcalá', '2015/16'),
    await spellAt('alcala', '2019/20'),
    await spellAt('UD Páramo', '2017/18'),
  ];
  await server.club({ displayName: 'CD Alcalá' });
  await server.club({ displayName: 'CB Alcalá', sport: 'basketball', verified: true });
  await server.club({ displayName: 'CD Alcalá Norte', verified: true });
  expect(await matches()).toEqual([]);

  const paramo = await server.club({ displayName: 'Unión Deportiva Páramo', verified: true });
  const alcala = await server.club({ displayName: 'Club Deportivo Alcalá', verified: true });
  expect(await matches()).toEqual([
    [alcala.id, [first, second]],
    [paramo.id, [other]],
  ]);

  await paramo.put(`/blocks/${player.id}`).expect(204);
  await player.patch(`/me/history/${first}`, { clubId: alcala.id, version: 1 }).expect(200);
  expect(await matches()).toEqual([[alcala.id, [second]]]);
});
