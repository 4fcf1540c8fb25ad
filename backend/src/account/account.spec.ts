import { PASSWORD, times, useServer } from '../../test/harness';

const newPassword = 'otra clave distinta';

describe('the own account', () => {
  const server = useServer();
  const signIn = (email: string, password: string) => server.visitor.post('/auth/login', { email, password });

  test('changing the password ends the other sessions and keeps this one', async () => {
    const ana = await server.player();
    const tablet = await server.signIn(ana.email);
    const refused = await ana.put('/me/password', { currentPassword: 'no es esta', newPassword }).expect(403);
    expect(refused.body.fields).toHaveProperty('currentPassword');
    await ana.put('/me/password', { currentPassword: PASSWORD, newPassword: 'corta' }).expect(400);
    await tablet.get('/me').expect(200);

    await ana.put('/me/password', { currentPassword: PASSWORD, newPassword }).expect(204);
    await ana.get('/me').expect(200);
    await tablet.get('/me').expect(401);
    await signIn(ana.email, PASSWORD).expect(401);
    await signIn(ana.email, newPassword).expect(200);
  });

  test('deleting needs the password, then ends the sessions and hides the account at once', async () => {
    const [ana, bea] = await times(2, () => server.player());
    await ana.delete('/me').expect(400);
    expect((await ana.delete('/me', { password: 'no es esta' }).expect(403)).body.fields).toHaveProperty(
      'password',
    );
    await bea.get(`/profiles/${ana.username}`).expect(200);

    await ana.delete('/me', { password: PASSWORD }).expect(204);
    await ana.get('/me').expect(401);
    await server.visitor.post('/auth/refresh', { refreshToken: ana.refreshToken }).expect(401);
    await signIn(ana.email, PASSWORD).expect(401);
    await bea.get(`/profiles/${ana.username}`).expect(404);
  });
});

describe('with rate limits', () => {
  const server = useServer({ RATE_LIMITS: 'on' });

  test('a signed-in device cannot go on guessing the password', async () => {
    const ana = await server.player();
    const guess = () => ana.put('/me/password', { currentPassword: 'no es esta', newPassword });
    await times(10, () => guess().expect(403));
    await guess().expect(429);
  });
});
