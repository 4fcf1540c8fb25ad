import { useServer } from '../../../test/harness';
import { connect } from '../../../test/sockets';

const server = useServer();

const fields = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`k${index}`, 0]));

test.each([
  ['200 field names', fields(200), 'invalid'],
  ['201 field names', fields(201), 'too_complex'],
  ['60,000 values', { bio: Array(59_999).fill(0) }, 'invalid'],
  ['60,001 values', { bio: Array(60_000).fill(0) }, 'too_complex'],
  ['text that looks like JSON', { bio: JSON.stringify([fields(300), Array(70_000).fill('\\')]) }, 'invalid'],
])('a body with %s is answered as such', async (_shape, body, code) => {
  expect((await (await server.player()).patch('/me', body).expect(400)).body.code).toBe(code);
});

test('another encoding cannot get a body past the check', async () => {
  const request = (await server.player()).patch('/me').type('application/json; charset=utf-16le');
  const reply = await request.serialize((bytes) => bytes).send(Buffer.from('{}', 'utf16le'));
  expect(reply.body.code).toBe('too_complex');
});

test('a socket that sends a frame far past the longest message is closed', async () => {
  const socket = await connect(server.url, (await server.player()).token());
  socket.emit('message.send', fields(10_000));
  expect(await new Promise((resolve) => socket.on('disconnect', resolve))).toBe('transport close');
});
