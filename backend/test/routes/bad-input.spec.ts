import fc from 'fast-check';
import { useServer } from '../harness';
import { connect } from '../sockets';
import { callOf, openApiOf, routeCases, send } from './route-table';
import { setScene } from './scene';

const server = useServer();

const nested = (depth: number) => Array.from({ length: depth }).reduce((inner) => [{ inner }], {});

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\u202e\u200b',
  '😀'.repeat(40),
  'ǆİſ\ufeff',
  "'; --",
  '%_\\',
  '{"a"}',
  '=1+1',
  '<script>',
  '\r\nX: y',
  '2005-02-30',
  '0000-00-00',
  '1e999',
  '-0',
  '1_1',
  '__proto__',
  'constructor',
  'x'.repeat(5000),
];
const ODD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -90, 180];

const oddValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXT) },
  {
    weight: 2,
    arbitrary: fc.constantFrom<unknown>(
      ...ODD_NUMBERS,
      null,
      true,
      [],
      {},
      [null],
      [[]],
      nested(200),
      '\ud800',
    ),
  },
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Values that a field's own schema allows reach deeper than those it refuses. */
function valueFor(schema: { enum?: string[]; minimum?: number; maximum?: number; type?: string }) {
  const allowed = [
    ...(schema.enum ?? []),
    schema.minimum,
    schema.maximum,
    ...(schema.type === 'boolean' ? [true, false] : []),
  ].filter((value) => value !== undefined);
  return allowed.length > 0 ? fc.oneof(oddValue, fc.constantFrom(...allowed)) : oddValue;
}

const changesTo = (fields: [string, object][]) =>
  fc
    .array(
      fc
        .constantFrom(...fields, ['unknown', {}] as [string, object])
        .chain(([name, schema]) => fc.tuple(fc.constant(name), valueFor(schema))),
      { minLength: 1, maxLength: 3 },
    )
    .map(Object.fromEntries);

const asQuery = (input: object) =>
  Object.fromEntries(
    Object.entries(input).map(([name, value]) => [
      name,
      Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
    ]),
  );

function expectNoFault(status: number, reply: string) {
  expect(status < 500 ? 'no fault' : reply).toBe('no fault');
  expect(reply).not.toMatch(/\.[jt]s:\d+/);
}

test.each(routeCases)('$route answers bad input with no fault', async ({ route, by }) => {
  const scene = await setScene(server);
  const { operations, schemas } = await openApiOf(server);
  const { parameters, requestBody } = operations[route];
  const bodySchema = schemas[requestBody?.content['application/json'].schema.$ref.split('/').at(-1)];
  const queryFields = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => [name, schema]);
  const fields = [...queryFields, ...Object.entries(bodySchema?.properties ?? {})];
  const valid = await callOf(route, scene, scene[by]);
  const oddId = fc.oneof(fc.constantFrom(...ODD_TEXT.filter((text) => text.trim())), fc.uuid());

  await fc.assert(
    fc.asyncProperty(
      changesTo(fields),
      fc.option(oddId, { freq: 2 }),
      fc.nat(4),
      async (changes, id, roll) => {
        const input = { ...(Buffer.isBuffer(valid.input) ? {} : valid.input), ...changes };
        const call = {
          id: (roll === 0 && id) || valid.id,
          input: route.startsWith('GET') ? asQuery(input) : input,
        };
        const { status, text = '' } = await send(scene[by], route, call);
        expectNoFault(status, text);
      },
    ),
    { seed: 20270106, numRuns: 10 + 6 * fields.length },
  );
});

test.each([
  ['broken JSON', '{"bio":', 400],
  ['a list', '[]', 400],
  ['nesting 100,000 deep', `{"bio":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['exactly 1 MB', '{"bio":"Hola"}'.padEnd(2 ** 20), 200],
  ['a byte over 1 MB', '{"bio":"Hola"}'.padEnd(2 ** 20 + 1), 413],
])('a body of %s', async (_name, body, status) => {
  await (await server.player()).patch('/me').type('json').send(body).expect(status);
});

test.each([
  ['POST /posts', 'text', 2000],
  ['POST /posts/{id}/comments', 'text', 1000],
  ['POST /conversations/{id}/messages', 'body', 4000],
  ['POST /offers/{id}/applications', 'note', 1000],
  ['PATCH /me', 'bio', 1000],
  ['PATCH /me', 'displayName', 120],
  ['POST /offers', 'description', 4000],
  ['POST /offers', 'requirements', 4000],
  ['POST /me/history', 'name', 120],
  ['POST /me/history/import/preview', 'text', 100_000],
])('%s takes a %s of %d characters, and names the limit past it', async (route, field, limit) => {
  const scene = await setScene(server);
  const caller = scene[routeCases.find((entry) => entry.route === route).by];
  const { id, input } = await callOf(route, scene, caller);
  const ofLength = (length: number) =>
    send(caller, route, { id, input: { ...input, [field]: `⚽${'ñ'.repeat(length - 2)}😀` } });
  const refused = await ofLength(limit + 1).expect(400);
  expect(refused.body.fields[field]).toContain(String(limit));
  expect((await ofLength(limit)).status).toBeLessThan(300);
});

test.each(['message.send', 'message.edit', 'message.read', 'unknown'])(
  'the socket answers a bad %s with no fault',
  async (event) => {
    const { player, application, message } = await setScene(server);
    const socket = await connect(server.url, player.token());
    const { conversationId } = application;
    const valid = {
      'message.send': { conversationId, body: 'Hola', clientId: 'a' },
      'message.edit': { messageId: message.id, body: 'Hola' },
    }[event] ?? { conversationId, upToSequence: 1 };
    const changed = changesTo(Object.keys(valid).map((name) => [name, {}])).map((changes) => ({
      ...valid,
      ...changes,
    }));
    await fc.assert(
      fc.asyncProperty(fc.oneof(changed, changed, oddValue), async (payload) => {
        const reply = await socket.emitWithAck(event, payload);
        expectNoFault(reply.statusCode ?? 200, JSON.stringify(reply));
      }),
      { seed: 20270106, numRuns: 80 },
    );
  },
);
