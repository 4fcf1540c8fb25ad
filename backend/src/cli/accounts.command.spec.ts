import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createTestDatabase } from '../../test/postgres';
import { runCantera, spawnServer, type ServerProcess } from '../../test/server-process';

const email = 'staff@example.com';
let postgres: Awaited<ReturnType<typeof createTestDatabase>>;
let env: NodeJS.ProcessEnv;
let server: ServerProcess;

beforeAll(async () => {
  postgres = await createTestDatabase();
  env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'cantera-test-')), ...postgres?.env };
  server = await spawnServer(env);
});
afterAll(async () => {
  await server.stop();
  await postgres?.drop();
  await rm(env.DATA_DIR, { recursive: true });
});

const cantera = (command: string, input: string) => runCantera(command.split(' '), env, input);
const signIn = (password: string) => supertest(server.url).post('/api/auth/login').send({ email, password });

test('a moderator is added, and has a password reset, while the server runs', async () => {
  expect(await cantera('moderator add Staff@Example.com staff', 'una clave larga\r\n')).toMatchObject({
    code: 0,
  });
  const { accessToken } = (await signIn('una clave larga').expect(200)).body;
  const queue = () => supertest(server.url).get('/api/staff/reports').auth(accessToken, { type: 'bearer' });
  await queue().expect(200);
  expect(await cantera(`moderator add ${email} other`, 'una clave larga')).toEqual({
    code: 1,
    output: 'There is already an account with this e-mail.\n',
  });

  expect(await cantera(`password reset ${email}`, 'otra clave larga')).toMatchObject({ code: 0 });
  await queue().expect(401);
  await signIn('una clave larga').expect(401);
  await signIn('otra clave larga').expect(200);
});

test.each([
  ['moderator add new@example.com new_staff', '', 'No password was given'],
  ['moderator add new@example.com new_staff', 'corta\n', 'password: Use at least 8 characters'],
  ['password reset nobody@example.com', 'una clave larga\n', 'no account with the e-mail nobody@example.com'],
])('%s with the input %j says what is wrong', async (command, input, message) => {
  expect(await cantera(command, input)).toEqual({ code: 1, output: expect.stringContaining(message) });
});
