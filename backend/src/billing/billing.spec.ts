import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { times, useServer, type Actor } from '../../test/harness';
import { localReceiptValidator, type ReceiptValidator, type ValidPurchase } from './receipt-validator';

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
    await buy(club, 'gold', 'first').expect(200, {
      plan: 'free',
      planRenewsAt: null,
      planRenews: false,
      renewalDue: 'gold',
    });
    expect((await club.get('/me')).body).toMatchObject({ plan: 'free', usage: { openLimit: 10 } });
  });

  test('a cancelled plan runs to its end, and restoring it does not bring its renewal back', async () => {
    const ana = await server.player();
    const { body: bought } = await buy(ana, 'pro', 'mine').expect(200);
    expect(bought.planRenews).toBe(true);
    const cancelled = { ...bought, planRenews: false };
    await ana.post('/billing/cancel').expect(200, cancelled);
    await buy(ana, 'pro', 'mine').expect(200, cancelled);
    server.clock.advance(30 * millisecondsInDay);
    await ana.get('/billing/plan').expect(200, { plan: 'free', planRenewsAt: null, planRenews: false });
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

describe('with a store', () => {
  const server = useServer();
  // A stand-in for a store's records. It shows what the server does with each answer, not that a real store gives them.
  const sold = new Map<string, ValidPurchase>();
  const store: ReceiptValidator = {
    cancelsInStore: true,
    validate: async ({ receipt }) => sold.get(receipt) ?? null,
  };
  const sell = (days: number) => {
    const transactionId = randomUUID();
    sold.set(transactionId, {
      transactionId,
      plan: 'pro',
      expiresAt: Date.now() + days * millisecondsInDay,
      renews: true,
    });
    return transactionId;
  };
  const endOf = (receipt: string) => new Date(sold.get(receipt).expiresAt).toISOString();
  const inUse = { ...localReceiptValidator };
  beforeAll(() => void Object.assign(localReceiptValidator, store));
  afterAll(() => void Object.assign(localReceiptValidator, inUse));

  test('a renewal extends the plan, in whichever order the receipts come, and for their account only', async () => {
    const [ana, eva] = [await server.player(), await server.player()];
    const [first, second, third] = [sell(30), sell(60), sell(90)];
    await buy(ana, 'pro', first).expect(200);
    server.clock.advance(31 * millisecondsInDay);
    expect((await ana.get('/me')).body).toMatchObject({ plan: 'free', renewalDue: 'pro' });
    await buy(ana, 'pro', first).expect(400);
    const renewed = { plan: 'pro', planRenewsAt: endOf(third), planRenews: true };
    await buy(ana, 'pro', third).expect(200, renewed);
    await buy(ana, 'pro', second).expect(200, renewed);
    await buy(eva, 'pro', third).expect(409);
    await buy(eva, 'pro', 'forged').expect(400);
  });

  test('only the store cancels, and its receipt tells the server', async () => {
    const ana = await server.player();
    const receipt = sell(30);
    await buy(ana, 'pro', receipt).expect(200);
    expect((await ana.post('/billing/cancel').expect(409)).body.code).toBe('cancel_in_store');
    sold.get(receipt).renews = false;
    await buy(ana, 'pro', receipt).expect(200, {
      plan: 'pro',
      planRenewsAt: endOf(receipt),
      planRenews: false,
    });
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
