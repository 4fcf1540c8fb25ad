import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { times, useServer, type Actor } from '../../test/harness';

const buy = (actor: Actor, planId: string, receipt: string = randomUUID()) =>
  actor.post('/billing/receipts', { planId, receipt });

describe('with the local validator', () => {
  const server = useServer();

  test('a purchase lifts the limits until it lapses, and replaying it extends nothing', async () => {
    const club = await server.club();
    const { body: bought } = await buy(club, 'gold', 'first').expect(200);
    expect((await club.get('/me')).body).toMatchObject({
      ...bought,
      plan: 'gold',
      usage: { openLimit: null },
    });
    server.clock.advance(29 * millisecondsInDay);
    await buy(club, 'gold', 'first').expect(200, bought);
    server.clock.advance(millisecondsInDay);
    await buy(club, 'gold', 'first').expect(200, { plan: 'free', planRenewsAt: null });
    expect((await club.get('/me')).body).toMatchObject({ plan: 'free', usage: { openLimit: 10 } });
  });

  test('a receipt serves one account and one plan', async () => {
    const clubs = await times(4, () => server.club());
    const statuses = (await times(4, (index) => buy(clubs[index], 'gold', 'shared'))).map(
      ({ status }) => status,
    );
    expect(statuses.toSorted()).toEqual([200, 409, 409, 409]);
    await buy(clubs[statuses.indexOf(200)], 'star', 'shared').expect(409);
  });

  test('restoring an older purchase does not undo a newer one', async () => {
    const club = await server.club();
    await buy(club, 'gold', 'older').expect(200);
    await buy(club, 'star').expect(200);
    expect((await buy(club, 'gold', 'older')).body.plan).toBe('star');
  });

  test('a plan must fit the role, and a receipt must not be blank', async () => {
    await buy(await server.player(), 'gold').expect(400);
    await buy(await server.club(), 'pro').expect(400);
    await buy(await server.club(), 'gold', ' ').expect(400);
    await buy(await server.professional(), 'pro').expect(200);
  });
});

describe('with no validator', () => {
  const server = useServer({ BILLING: '' });

  test('no one upgrades', async () => {
    const ana = await server.player();
    await ana.get('/billing/checkout').expect(200, { available: false });
    expect((await buy(ana, 'pro').expect(403)).body.message).toContain('purchases are not available');
    expect((await ana.get('/me')).body.plan).toBe('free');
  });
});
