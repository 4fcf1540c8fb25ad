import { fireEvent, screen } from '@testing-library/react-native';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, refuse, serve } from '../../../test/scripted-server';
import SubscriptionScreen from './SubscriptionScreen';

const button = (name: string) => screen.findByRole('button', { name });

test('a purchase whose receipt did not get through can be restored, and then leads back', async () => {
  serve({
    'GET /billing/checkout': { available: true },
    'GET /billing/plan': { plan: 'free', planRenewsAt: null, planRenews: false },
    'POST /billing/receipts': refuse(429, 'too_fast', 'Espera'),
  });
  const { navigated } = await renderScreen(SubscriptionScreen, { params: { returnAfterPurchase: true } });
  await screen.findByText(/compra de prueba/);
  expect(screen.queryByText('Gold')).toBeNull();
  fireEvent.press(await button('Restaurar compra'));
  await screen.findByText(/ninguna compra vigente/);
  fireEvent.press(await button('Elegir Pro'));
  await screen.findByText('Espera');
  expect(navigated).not.toHaveBeenCalled();

  serve({ 'POST /billing/receipts': { plan: 'pro', planRenewsAt: '2027-02-05T12:00:00.000Z' } });
  fireEvent.press(await button('Restaurar compra'));
  await screen.findByText('Ya tienes el plan Pro');
  const [bought, restored] = calls.filter(({ route }) => route === 'POST /billing/receipts');
  expect(restored.body).toEqual(bought.body);
  expect(navigated).toHaveBeenCalledWith({ type: 'GO_BACK' });
});

test('a server with no validator shows the plan and its date, and sells nothing', async () => {
  serve({ 'GET /billing/checkout': { available: false } });
  const me = anAccount({ accountType: 'club', plan: 'gold', planRenewsAt: '2027-02-05T12:00:00.000Z' });
  await renderScreen(SubscriptionScreen, { me });
  await screen.findByText(/compras no están disponibles/);
  expect(screen.getByText(/Termina el \d feb 2027\. Después pasas al plan Gratis/)).toBeTruthy();
  expect(await button('Elegir Star')).toBeDisabled();
});
