import { useServer, type Actor } from '../../test/harness';
import { chatBetween } from '../../test/sockets';
import { picture, upload } from '../../test/uploads';

const server = useServer();

/** The photo's width tells one from another. */
async function changeLook(actor: Actor, displayName: string, width: number) {
  const photo = (await upload(actor, 'photo', await picture(width, 40).toBuffer())).body;
  return (await actor.patch('/me', { displayName, photoUrl: photo.url }).expect(200)).body;
}
const bytesAt = async (url: string) => (await server.visitor.get(url).expect(200)).body;
const partnerOf = async (reader: Actor) =>
  (await reader.get('/conversations').expect(200)).body.items[0].other;
const blockedBy = async (actor: Actor) => (await actor.get('/blocks').expect(200)).body.items;

test('an old chat keeps both names and photos of the time, until the last block is lifted', async () => {
  const [ana, bea] = [await server.player(), await server.player()];
  const oldPhoto = await bytesAt((await changeLook(ana, 'Ana', 20)).thumbnailUrl);
  await bea.patch('/me', { displayName: 'Bea' });
  await (await chatBetween(bea, ana)).say(bea, 'Hola');

  await ana.put(`/blocks/${bea.id}`).expect(204);
  const renamed = await changeLook(ana, 'Otra', 30);
  await changeLook(bea, 'Nueva', 30);
  await ana.put(`/blocks/${bea.id}`).expect(204);
  await bea.put(`/blocks/${ana.id}`).expect(204);
  await ana.delete(`/blocks/${bea.id}`).expect(204);

  const frozen = await partnerOf(bea);
  expect(frozen.displayName).toBe('Ana');
  expect(await bytesAt(frozen.thumbnailUrl)).toEqual(oldPhoto);
  expect(await partnerOf(ana)).toMatchObject({ displayName: 'Bea', thumbnailUrl: null });

  await bea.delete(`/blocks/${ana.id}`).expect(204);
  expect(await partnerOf(bea)).toMatchObject({ displayName: 'Otra', thumbnailUrl: renamed.thumbnailUrl });
  await server.visitor.get(frozen.thumbnailUrl).expect(404);
});

test('blocking back shows no more than the name of the time', async () => {
  const [ana, bea] = [await server.player({ displayName: 'Ana' }), await server.player()];
  await ana.put(`/blocks/${bea.id}`).expect(204);
  await ana.patch('/me', { displayName: 'Otra', region: 'ES-SO' }).expect(200);
  await bea.put(`/blocks/${ana.id}`).expect(204);
  expect(await blockedBy(bea)).toEqual([
    { id: ana.id, username: ana.username, displayName: 'Ana', accountType: 'player', restricted: true },
  ]);
});

test('a suspended account can be blocked, and comes back blocked and not following', async () => {
  const [ana, pest, moderator] = [await server.player(), await server.player(), await server.moderator()];
  await pest.put(`/follows/${ana.id}`).expect(204);
  const report = await ana.post('/reports', { targetType: 'user', targetId: pest.id, reason: 'Acoso' });
  await moderator.patch(`/staff/reports/${report.body.id}`, { outcome: 'suspended' }).expect(200);

  await ana.put(`/blocks/${pest.id}`).expect(204);
  await ana.put(`/blocks/${moderator.id}`).expect(404);
  expect(await blockedBy(ana)).toMatchObject([{ id: pest.id }]);
  await moderator.delete(`/staff/suspensions/${pest.id}`).expect(204);
  const returned = await server.signIn(pest.email);
  await returned.get(`/profiles/${ana.username}`).expect(404);
  await ana.delete(`/blocks/${pest.id}`).expect(204);
  expect((await returned.get(`/profiles/${ana.username}`)).body.following).toBe(false);
});
