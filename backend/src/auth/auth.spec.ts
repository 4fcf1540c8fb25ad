import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { PASSWORD, times, useServer } from '../../test/harness';

const server = useServer();

const signUp = (username: string, fields = {}) =>
  server.visitor.post('/auth/signup', {
    email: `${username}@example.com`,
    password: PASSWORD,
    username,
    accountType: 'player',
    country: 'ES',
    sport: 'football',
    ...fields,
  });
const refresh = (refreshToken: string) => server.visitor.post('/auth/refresh', { refreshToken });
const me = (accessToken: string) => server.visitor.get('/me').auth(accessToken, { type: 'bearer' });

test('e-mail and username are trimmed and lower-cased', async () => {
  const { body } = await signUp(' Ana_GK ', { email: ' Ana@Example.COM ' }).expect(201);
  expect(body.user.username).toBe('ana_gk');
  await server.visitor.post('/auth/login', { email: 'ANA@example.com ', password: PASSWORD }).expect(200);
  expect((await me(body.accessToken)).body).toMatchObject({
    email: 'ana@example.com',
    plan: 'free',
    onboarded: false,
  });
});

test("bad fields are named, in the request's language", async () => {
  const { body } = await signUp('a b c', { password: 'corta', accountType: 'moderator', verified: true })
    .set('Accept-Language', 'es-MX')
    .expect(400);
  expect(Object.keys(body.fields).sort()).toEqual([
    'accountType',
    'email',
    'password',
    'username',
    'verified',
  ]);
  expect(body.fields.password).toBe('Usa al menos 8 caracteres.');
});

test('parallel sign-ups with one username make one account and leave no half of another', async () => {
  const replies = await times(20, (index) => signUp('popular', { email: `popular${index}@example.com` }));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  const refused = replies.findIndex(({ status }) => status === 409);
  expect(replies[refused].body.fields).toHaveProperty('username');
  await signUp('second_choice', { email: `popular${refused}@example.com` }).expect(201);
});

test('a wrong password and an unknown e-mail get the same answer, and every byte of a password counts', async () => {
  await signUp('long_password', { password: `${'x'.repeat(100)}a` }).expect(201);
  const wrong = await server.visitor
    .post('/auth/login', { email: 'long_password@example.com', password: `${'x'.repeat(100)}b` })
    .expect(401);
  const unknown = await server.visitor.post('/auth/login', {
    email: 'nobody@example.com',
    password: PASSWORD,
  });
  expect(unknown.body).toEqual(wrong.body);
});

test('an access token lasts 15 minutes, and an unused session 90 days', async () => {
  const { body } = await signUp('short_lived');
  await me(body.accessToken).expect(200);
  server.clock.advance(16 * millisecondsInMinute);
  await me(body.accessToken).expect(401);
  const renewed = await refresh(body.refreshToken).expect(200);
  await me(renewed.body.accessToken).expect(200);
  server.clock.advance(91 * millisecondsInDay);
  await refresh(renewed.body.refreshToken).expect(401);
});

test('a refresh can be retried after a lost reply, until its successor is used', async () => {
  const first = (await signUp('rotating')).body.refreshToken;
  const second = (await refresh(first).expect(200)).body.refreshToken;
  expect(second).not.toBe(first);
  expect((await refresh(first).expect(200)).body.refreshToken).toBe(second);
  await refresh(second).expect(200);
  await refresh(first).expect(401);
});

test('signing out ends both tokens at once', async () => {
  const { body } = await signUp('leaving');
  await server.visitor.post('/auth/logout', { refreshToken: body.refreshToken }).expect(204);
  await me(body.accessToken).expect(401);
  await refresh(body.refreshToken).expect(401);
});
