import { calls, refuse, resetScript, serve } from '../../test/scripted-server';
import type { Billing } from './billing';
import { beginSession } from './session';
import { cancel, renew, restore } from './subscription';

const PRO = { plan: 'pro', planRenewsAt: '2027-02-05T12:00:00.000Z', planRenews: true };

/** A stand-in for a store, whose latest receipt changes when the buyer cancels on its page. */
function store(receipt: string | null): Billing {
  const latest = async () => (receipt ? { planId: 'pro' as const, receipt } : null);
  return {
    isTest: false,
    getPlans: async () => [],
    purchase: latest,
    restore: latest,
    renewal: latest,
    openSubscriptions: async () => void (receipt = 'cancelled'),
  };
}
const asked = () => calls.map(({ route, body }) => [route, body?.receipt]);

beforeEach(async () => {
  resetScript();
  await beginSession({ user: { id: 'a', username: 'ana' }, accessToken: 'token', refreshToken: 'refresh' });
});

test("restoring with no receipt, or an expired one, gives the account's plan", async () => {
  serve({ 'GET /billing/plan': PRO, 'POST /billing/receipts': refuse(400, 'invalid', 'No es válido.') });
  expect([await restore(store(null)), await restore(store('expired'))]).toEqual([PRO, PRO]);
});

test("restoring another account's receipt is refused", async () => {
  serve({ 'POST /billing/receipts': refuse(409, 'receipt_used', 'Ya se usó.') });
  await expect(restore(store('theirs'))).rejects.toMatchObject({ response: { status: 409 } });
});

test("cancelling opens the store's page, and sends the receipt as it is afterwards", async () => {
  serve({ 'POST /billing/receipts': { ...PRO, planRenews: false } });
  expect((await cancel(store('running'))).planRenews).toBe(false);
  expect(asked()).toEqual([['POST /billing/receipts', 'cancelled']]);
});

test('a renewal is sent only if the store made one', async () => {
  serve({ 'POST /billing/receipts': PRO });
  expect([await renew(store(null), 'pro'), await renew(store('next'), 'pro')]).toEqual([null, PRO]);
  expect(asked()).toEqual([['POST /billing/receipts', 'next']]);
});
