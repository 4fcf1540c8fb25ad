import sql from 'sql-template-tag';
import { PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { AccountsService } from '../auth/accounts.service';

const server = useServer();

const NEW_PASSWORD = 'la clave nueva';
const codeFor = async (actor: Actor): Promise<string> =>
  (await actor.post('/me/recovery-code', { password: PASSWORD }).expect(201)).body.code;
const recover = ({ email }: { email: string }, code: string, password = NEW_PASSWORD) =>
  server.visitor.post('/auth/recover', { email, code, password });
const signIn = ({ email }: Actor, password: string) =>
  server.visitor.post('/auth/login', { email, password });

test('a code needs the password, has 100 bits and is stored hashed', async () => {
  const ana = await server.player();
  await ana.post('/me/recovery-code', { password: 'no es esta' }).expect(403);
  const code = await codeFor(ana);
  expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}-){4}[0-9A-HJKMNP-TV-Z]{4}$/);
  const stored = JSON.stringify(await server.db.all(sql`SELECT * FROM recovery_codes`));
  expect(stored).toContain(ana.id);
  for (const form of [code, code.replaceAll('-', '')]) expect(stored).not.toContain(form);
});

test('a code sets a new password, however it is typed, and ends the other sessions', async () => {
  const ana = await server.player();
  const typed = ` ${(await codeFor(ana)).toLowerCase().replaceAll('-', '  ').replaceAll('0', 'o').replaceAll('1', 'l')}`;
  const { body } = await recover({ email: ana.email.toUpperCase() }, typed).expect(200);
  expect(body.user).toEqual({ id: ana.id, username: ana.username });
  await server.visitor.get('/me').auth(body.accessToken, { type: 'bearer' }).expect(200);
  await ana.get('/me').expect(401);
  await signIn(ana, PASSWORD).expect(401);
  await signIn(ana, NEW_PASSWORD).expect(200);
});

test('a code works once, even for parallel tries, and a refused password does not use it up', async () => {
  const ana = await server.player();
  const code = await codeFor(ana);
  await recover(ana, code, 'corta').expect(400);
  const replies = await times(4, () => recover(ana, code));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test.each<[string, (ana: Actor) => PromiseLike<unknown>]>([
  ['a newer code', codeFor],
  [
    'a change of password',
    (ana) => ana.put('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD }),
  ],
  [
    "the operator's reset",
    ({ email }) => server.app.get(AccountsService).resetPassword({ email, password: PASSWORD }),
  ],
  ['deleting the account', (ana) => ana.delete('/me', { password: PASSWORD })],
])('a code is void after %s', async (_, change) => {
  const ana = await server.player();
  const code = await codeFor(ana);
  await change(ana);
  await recover(ana, code).expect(401);
});

test("a wrong code, another account's, and an unknown e-mail get the same answer", async () => {
  const [ana, bea, noCode] = [await server.player(), await server.player(), await server.player()];
  await codeFor(ana);
  const code = await codeFor(bea);
  const answers = [
    await recover(ana, '----'),
    await recover(ana, code),
    await recover(noCode, code),
    await recover({ email: 'nadie@example.com' }, code),
  ];
  expect([...new Set(answers.map(({ status, text }) => `${status} ${text}`))]).toEqual([
    expect.stringMatching(/^401/),
  ]);
});

test('a suspended account is refused as at sign-in, and keeps its code', async () => {
  const [ana, reporter, moderator] = [await server.player(), await server.player(), await server.moderator()];
  const code = await codeFor(ana);
  const report = await reporter.post('/reports', { targetType: 'user', targetId: ana.id, reason: 'Spam' });
  await moderator.patch(`/staff/reports/${report.body.id}`, { outcome: 'suspended' }).expect(200);
  expect((await recover(ana, code).expect(403)).body).toEqual((await signIn(ana, PASSWORD)).body);
  await moderator.delete(`/staff/suspensions/${ana.id}`).expect(204);
  await recover(ana, code).expect(200);
});

describe('with rate limits', () => {
  const limited = useServer({ RATE_LIMITS: 'on' });

  test('tries at a code and at a password share one allowance', async () => {
    const guess = { email: 'ana@example.com', password: NEW_PASSWORD };
    const tries = [
      () => limited.visitor.post('/auth/login', guess),
      () => limited.visitor.post('/auth/recover', { ...guess, code: 'AAAA' }),
    ];
    for (const attempt of tries) await times(5, () => attempt().expect(401));
    for (const attempt of tries) await attempt().expect(429);
  });
});
