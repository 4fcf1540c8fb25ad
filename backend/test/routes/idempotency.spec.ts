import { millisecondsInDay } from 'date-fns/constants';
import { times, useServer } from '../harness';
import { callOf, openApiOf, ROUTES, send } from './route-table';
import { setScene } from './scene';

const server = useServer();

/** The POSTs that take no key: they make a session or a secret, create nothing, or give the same thing at each repeat. */
const KEYLESS = [
  /^POST \/(auth|staff|billing)\//,
  /\/(recovery-code|share)$/,
  /\/(publish|close|read|seen|complete|preview|restore|confirmation|trial)$/,
];
const KEYED = Object.keys(ROUTES).filter(
  (route) => route.startsWith('POST') && !KEYLESS.some((keyless) => keyless.test(route)),
);

test('OpenAPI gives the header to every POST that creates something', async () => {
  const { operations } = await openApiOf(server);
  const described = KEYED.filter((route) =>
    operations[route].parameters.some(({ name }) => name === 'Idempotency-Key'),
  );
  expect(described).toEqual(KEYED);
});

test.each(KEYED)('%s creates one thing for parallel repeats, and keeps the key to itself', async (route) => {
  const scene = await setScene(server);
  const caller = scene[ROUTES[route][0]];
  const call = await callOf(route, scene, caller);
  const replies = await times(4, () => send(caller, route, call).set('Idempotency-Key', 'k'));

  expect(replies[0].status).toBeLessThan(300);
  const outcomes = replies.map(({ status, body }) => [status, body.id ?? body]);
  expect(outcomes).toEqual(replies.map(() => outcomes[0]));
  const other = await caller.post('/posts', { text: 'Otra cosa' }).set('Idempotency-Key', 'k');
  expect([other.status, other.body.code]).toEqual([409, 'idempotency_key_reused']);
});

describe('a key', () => {
  const publish = (actor, text: string, key = 'k') =>
    actor.post('/posts', { text }).set('Idempotency-Key', key);
  const feedOf = async (actor) => (await actor.get('/feed')).body.items.map(({ text }) => text);

  test('gives the thing as it is now, for a day, to its own account', async () => {
    const [ana, eva] = [await server.player(), await server.player()];
    const { id } = (await publish(ana, 'Gol')).body;
    await ana.patch(`/posts/${id}`, { text: 'Golazo' }).expect(200);
    expect((await publish(ana, 'Gol')).body).toMatchObject({ id, text: 'Golazo' });
    expect((await publish(eva, 'Gol')).body.authorId).toBe(eva.id);

    server.clock.advance(millisecondsInDay);
    await publish(ana, 'Gol').expect(201);
    expect(await feedOf(ana)).toEqual(['Gol', 'Golazo']);
  });

  test('is not spent by a refusal, and does not bring back what was deleted', async () => {
    const ana = await server.player();
    await publish(ana, '').expect(400);
    const { id } = (await publish(ana, 'Gol').expect(201)).body;
    await ana.delete(`/posts/${id}`).expect(204);
    await publish(ana, 'Gol').expect(404);
    expect(await feedOf(ana)).toEqual([]);
  });

  test('is refused when too long', async () => {
    const ana = await server.player();
    const { body } = await publish(ana, 'Gol', 'k'.repeat(256)).expect(400);
    expect(body.message).toContain('255');
  });
});
