import { useServer, type Actor } from '../harness';
import { connect, next } from '../sockets';
import { callOf, openApiOf, ROUTES, send } from './route-table';
import { setScene } from './scene';

const server = useServer();

/**
 * The scene's player turns out to be 16, and no one is left in her circle. Its club keeps every other tie to her,
 * so it is the outsider with the most ways in.
 */
async function setSceneWithMinor() {
  const scene = await setScene(server);
  const { player, club, stranger, otherClub, photo, application, post } = scene;
  await player.patch('/me', { photoUrl: photo.url, region: 'ES-SO', bio: 'Salgo a las ocho' }).expect(200);
  await player.patch(`/posts/${post.id}`, { text: 'Mi parada del domingo' }).expect(200);
  await server.setProfile(player.id, { birthDate: `${new Date().getFullYear() - 16}-01-01` });
  const secrets = [photo.key, '"age":16', 'ES-SO', 'Salgo a las ocho', 'Mi parada', 'CD Norte', 'CD Sur'];
  const secretsIn = (text = '') => secrets.filter((secret) => text.includes(secret));

  const seen = [await club.get(`/profiles/${player.username}`), await club.get('/feed')];
  expect(secretsIn(seen.map(({ text }) => text).join())).toEqual(secrets);

  await player.delete(`/follows/${club.id}`).expect(204);
  await player.patch(`/applications/${application.id}`, { status: 'withdrawn' }).expect(200);
  await server.setProfile(club.id, { verified: false });
  await stranger.put(`/follows/${player.id}`).expect(204);
  return { ...scene, secretsIn, outsiders: [otherClub, stranger, club] };
}

test('the table leaves out no route', async () => {
  expect(Object.keys(ROUTES)).toEqual(
    expect.arrayContaining(Object.keys((await openApiOf(server)).operations)),
  );
});

describe('an outsider learns nothing of a minor from', () => {
  // The catalog names every region.
  const routes = Object.keys(ROUTES).filter((route) => route !== 'GET /catalog');
  let sceneForReads: ReturnType<typeof setSceneWithMinor>;

  test.each(routes)('%s', async (route) => {
    const scene = await (route.startsWith('GET')
      ? (sceneForReads ??= setSceneWithMinor())
      : setSceneWithMinor());
    for (const outsider of scene.outsiders) {
      const call = await callOf(route, scene, outsider);
      const calls = route.includes('{userId}') ? [call, { ...call, id: scene.player.id }] : [call];
      for (const each of calls) {
        const { status, text } = await send(outsider, route, each);
        expect(status).toBeLessThan(500);
        expect(scene.secretsIn(text)).toEqual([]);
      }
    }
  });
});

test('the list of blocked accounts shows an outsider nothing of a minor', async () => {
  const { stranger, player, secretsIn } = await setSceneWithMinor();
  await stranger.put(`/blocks/${player.id}`).expect(204);
  const { body, text } = await stranger.get('/blocks');
  expect(body.items).toMatchObject([{ id: player.id, restricted: true }]);
  expect(secretsIn(text)).toEqual([]);
});

test('no socket event or acknowledgement shows an outsider anything of a minor', async () => {
  const { player, club, application, secretsIn } = await setSceneWithMinor();
  const { conversationId } = application;
  const open = (actor: Actor) => connect(server.url, actor.token());
  const [outsider, minor] = [await open(club), await open(player)];

  const sent = await minor.emitWithAck('message.send', { conversationId, body: 'Hola' });
  await minor.emitWithAck('message.edit', { messageId: sent.id, body: 'Buenas' });
  const reply = await outsider.emitWithAck('message.send', { conversationId, body: 'Dime' });
  const answers = [
    reply,
    await outsider.emitWithAck('message.edit', { messageId: reply.id, body: 'Cuéntame' }),
    await outsider.emitWithAck('message.read', { conversationId }),
  ];
  const lastEvent = next(outsider, 'message.read');
  await minor.emitWithAck('message.read', { conversationId });
  await lastEvent;

  expect(new Set(outsider.heard.map(([name]) => name))).toEqual(
    new Set(['message.new', 'message.edited', 'message.read', 'notification.new']),
  );
  expect(secretsIn(JSON.stringify([answers, outsider.heard]))).toEqual([]);
});
