import { clip } from '../../test/clips';
import { everyPage, PASSWORD, times, useServer, type Actor, type TestServer } from '../../test/harness';
import { uploadClip } from '../../test/uploads';

const credentials = ({ email }: Actor, password = PASSWORD) => ({ email, password });

/** Has the thing reported, and gives the reply to the decision. */
async function moderate(server: TestServer, targetType: string, targetId: string, decision: object) {
  const [reporter, moderator] = [await server.player(), await server.moderator()];
  const { body } = await reporter.post('/reports', { targetType, targetId, reason: 'Secreto' }).expect(201);
  const reply = await moderator.patch(`/staff/reports/${body.id}`, decision).expect(200);
  return { reporter, moderator, report: reply.body };
}

describe('the person concerned', () => {
  const server = useServer();

  test.each(['post', 'comment'])(
    'is told why a %s was removed, and not by or because of whom',
    async (kind) => {
      const ana = await server.player();
      const post = (await ana.post('/posts', { text: 'Un insulto' })).body;
      const { id } =
        kind === 'post' ? post : (await ana.post(`/posts/${post.id}/comments`, { text: 'Otro' })).body;
      const { reporter, moderator } = await moderate(server, kind, id, {
        outcome: 'removed',
        reason: 'Insultos',
      });
      const { body, text } = await ana.get('/notifications');
      expect(body.items).toMatchObject([
        {
          type: 'moderation',
          targetId: id,
          read: false,
          detail: { action: `${kind}_removed`, reason: 'Insultos' },
        },
      ]);
      for (const secret of [reporter.id, moderator.id, moderator.username, 'Secreto'])
        expect(text).not.toContain(secret);
      expect((await ana.get('/me/unread')).body.notifications).toBe(1);
    },
  );

  test('hears nothing of a dismissed report, and cannot mute moderation', async () => {
    const ana = await server.player();
    await moderate(server, 'user', ana.id, { outcome: 'dismissed' });
    expect((await ana.get('/notifications')).body.items).toEqual([]);
    await ana.patch('/me', { mutedNotifications: ['moderation'] }).expect(400);
  });

  test('has a post removed and the account suspended in one decision, and reads why at sign-in', async () => {
    const ana = await server.player();
    const uploadId = (await uploadClip(ana, clip('located.mp4'))).body.key;
    const post = (await ana.post('/posts', { uploadId })).body;
    const decision = { outcome: 'removed_and_suspended', reason: 'Amenazas' };
    const { moderator, report } = await moderate(server, 'post', post.id, decision);
    expect(report).toMatchObject({ contentGone: true, accountSuspended: true, decisionReason: 'Amenazas' });
    await server.visitor.get(post.videoUrl).expect(404);
    expect((await server.visitor.post('/auth/login', credentials(ana)).expect(403)).body).toMatchObject({
      code: 'suspended',
      reason: 'Amenazas',
      message: expect.stringContaining('Amenazas'),
    });
    expect((await server.visitor.post('/auth/login', credentials(ana, 'no es esta'))).text).not.toContain(
      'Amenazas',
    );

    await moderator.delete(`/staff/suspensions/${ana.id}`).expect(204);
    await (await server.signIn(ana.email)).get(`/posts/${post.id}`).expect(404);
  });

  test('can delete a suspended account from sign-in, and no other', async () => {
    const [ana, bea] = await times(2, () => server.player());
    const { moderator } = await moderate(server, 'user', ana.id, { outcome: 'suspended', reason: 'Spam' });
    await server.visitor.post('/auth/delete', credentials(bea)).expect(403);
    await server.visitor.post('/auth/delete', credentials(ana, 'no es esta')).expect(401);
    await server.visitor.post('/auth/delete', credentials(ana)).expect(204);
    await server.visitor.post('/auth/login', credentials(ana)).expect(401);
    await bea.get('/me').expect(200);
    expect((await everyPage(moderator, '/staff/suspensions'))[0]).toMatchObject({
      account: { id: ana.id },
      accountDeleted: true,
      reason: 'Spam',
    });
  });
});

describe('with rate limits', () => {
  const server = useServer({ RATE_LIMITS: 'on' });

  test('deleting and signing in share one allowance of guesses', async () => {
    const guess = credentials(await server.player(), 'no es esta');
    await times(9, () => server.visitor.post('/auth/login', guess).expect(401));
    await server.visitor.post('/auth/delete', guess).expect(429);
  });
});
