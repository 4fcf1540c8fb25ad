import { APPLICATION_STATUSES } from '@cantera/domain/applications/statuses';
import { randomUUID } from 'node:crypto';
import {
  itemsOf,
  messagesOf,
  moreApplicants,
  oneApplicant,
  setStatus,
  statusNews,
} from '../../test/applications';
import { times, useServer } from '../../test/harness';
import { NEXT_YEAR, trialFields } from '../../test/offers';
import { connect } from '../../test/sockets';

const server = useServer();

describe.each(APPLICATION_STATUSES)('from %s', (from) => {
  // Written out, so that the table is checked against the rules and not against itself.
  const expected = {
    club: (to: string) => (to === 'withdrawn' ? 403 : from === 'withdrawn' ? 409 : 200),
    player: (to: string) => (to !== 'withdrawn' ? 403 : from === 'rejected' ? 409 : 200),
  };

  test.each(['club', 'player'] as const)(
    'the %s reaches what the rules allow, and no more',
    async (party) => {
      for (const to of APPLICATION_STATUSES) {
        const scene = await oneApplicant(server);
        await setStatus(from === 'withdrawn' ? scene.player : scene.club, scene.id, from).expect(200);
        const { status } = await setStatus(scene[party], scene.id, to);
        const [stored] = await itemsOf(scene.player, '/me/applications');
        const answer = expected[party](to);
        expect([to, status, stored.status]).toEqual([to, answer, answer === 200 ? to : from]);
      }
    },
  );
});

test.each(['shortlisted', 'trial', 'signed', 'rejected'])(
  'a withdrawal and a move to %s at once end as if one came first',
  async (decision) => {
    await times(6, async (round) => {
      const { club, player, id, offerId } = await oneApplicant(server);
      const terms = decision === 'trial' ? { trial: trialFields() } : {};
      const [withdrawn, decided] = await Promise.all([
        setStatus(player, id, 'withdrawn'),
        round % 2
          ? setStatus(club, id, decision)
          : club.post(`/offers/${offerId}/decisions`, { applicationIds: [id], status: decision, ...terms }),
      ]);
      const [{ status }] = await itemsOf(player, '/me/applications');
      const clubWasFirst = decided.status < 300;
      const isRejected = clubWasFirst && decision === 'rejected';
      if (!clubWasFirst) expect(decided.status).toBe(409);
      expect([withdrawn.status, status]).toEqual(isRejected ? [409, 'rejected'] : [200, 'withdrawn']);
      expect(await statusNews(player)).toEqual(clubWasFirst ? [decision] : []);
    });
  },
);

describe('deciding many', () => {
  async function crowd(count: number) {
    const scene = await oneApplicant(server);
    const all = [scene, ...(await moreApplicants(server, scene.offerId, count - 1))];
    const decide = (input: object) =>
      scene.club.post(`/offers/${scene.offerId}/decisions`, {
        applicationIds: all.map(({ id }) => id),
        ...input,
      });
    const counts = async () => (await scene.club.get(scene.path)).body.counts;
    return { ...scene, all, decide, counts };
  }

  test('tells each one, and puts the message in each chat once', async () => {
    const { club, player, all, decide, counts, conversationId } = await crowd(4);
    await player.post(`/conversations/${conversationId}/messages`, { body: 'Hola' }).expect(201);
    const socket = await connect(server.url, player.token());
    const heard = new Promise((resolve) => socket.once('message.new', resolve));
    await times(3, () => decide({ status: 'rejected', message: 'Gracias' }).expect(204));

    expect(await heard).toMatchObject({ body: 'Gracias', sequence: 2, senderId: club.id });
    expect(await counts()).toMatchObject({ submitted: 0, rejected: 4 });
    for (const { player: each, conversationId: chat } of all) {
      expect(await statusNews(each)).toEqual(['rejected']);
      expect(await messagesOf(each, chat)).toEqual(each === player ? ['Gracias', 'Hola'] : ['Gracias']);
      expect((await each.get('/me/unread')).body).toEqual({ messages: 1, notifications: 2 });
    }
    await player.post(`/conversations/${conversationId}/messages`, { body: 'A vosotros' }).expect(201);
  });

  test('changes nothing if any one is refused, and says which', async () => {
    const { club, player, offerId, all, decide, counts, conversationId } = await crowd(3);
    const ids = all.map(({ id }) => id);
    const foreign = await oneApplicant(server);
    const [gone, blocker] = await moreApplicants(server, offerId, 2);
    const [minor] = await moreApplicants(server, offerId, 1, { birthDate: `${NEXT_YEAR - 17}-01-01` });
    await setStatus(gone.player, gone.id, 'withdrawn').expect(200);
    await blocker.player.put(`/blocks/${club.id}`).expect(204);
    const before = await counts();

    const call = { status: 'trial', trial: trialFields(), message: 'Ven' };
    for (const [id, status] of [
      [foreign.id, 404],
      [randomUUID(), 404],
      [blocker.id, 404],
      [gone.id, 409],
      [minor.id, 403],
    ]) {
      const { body } = await decide({ ...call, applicationIds: [...ids, id] }).expect(status);
      expect(body.applicationIds).toEqual([id]);
    }
    for (const [field, wrong] of Object.entries({
      applicationIds: { applicationIds: Array.from({ length: 201 }, () => randomUUID()) },
      status: { status: 'withdrawn' },
      trial: { trial: null },
      'trial.date': { trial: trialFields({ date: '2020-01-01' }) },
      'trial.time': { trial: trialFields({ time: '24:00' }) },
      season: { season: '2024/25' },
    }))
      expect(Object.keys((await decide({ ...call, ...wrong }).expect(400)).body.fields)).toEqual([field]);
    await decide({ ...call, applicationIds: [] }).expect(400);

    expect(await counts()).toEqual(before);
    expect([await statusNews(player), await messagesOf(player, conversationId)]).toEqual([[], []]);
  });

  test('takes an id given twice as one', async () => {
    const { player, id, decide, conversationId } = await crowd(1);
    await decide({ applicationIds: [id, id.toUpperCase()], status: 'shortlisted', message: 'Bien' }).expect(
      204,
    );
    expect([await statusNews(player), await messagesOf(player, conversationId)]).toEqual([
      ['shortlisted'],
      ['Bien'],
    ]);
  });
});
