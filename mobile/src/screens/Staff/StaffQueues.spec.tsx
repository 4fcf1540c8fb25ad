import { fireEvent, screen } from '@testing-library/react-native';
import { aCard, renderScreen } from '../../../test/render';
import { calls, page, refuse, serve } from '../../../test/scripted-server';
import ReportQueueScreen from './ReportQueueScreen';
import VerificationQueueScreen from './VerificationQueueScreen';

jest.mock('../../components/posts/VideoPlayer', () => ({}));

const common = { id: 'case', account: aCard(), createdAt: '2027-01-05T12:00:00.000Z' };

test('a change of name shows before and after, and leaves the queue when a colleague was first', async () => {
  const current = { displayName: 'Ana Ruiz', birthDate: null };
  serve({
    'GET /staff/verifications': page([
      { ...common, ...current, kind: 'change', displayName: 'Ana Nueva', current },
    ]),
  });
  await renderScreen(VerificationQueueScreen);
  await screen.findByText('Ana Nueva');
  expect(screen.getByText('Antes: Ana Ruiz')).toBeTruthy();
  serve({
    'PATCH /staff/verifications/case': refuse(409, 'already_decided', 'Ya está resuelto.'),
    'GET /staff/verifications': page([]),
  });
  fireEvent.press(screen.getByText('Aprobar'));
  await screen.findByText('Ya está resuelto.');
  await screen.findByText('No hay solicitudes pendientes');
});

test('suspending asks for a reason, and an account has no content to remove', async () => {
  serve({
    'GET /staff/reports': page([
      { ...common, targetType: 'user', reporter: aCard(), reason: 'Suplanta a otra' },
    ]),
    'PATCH /staff/reports/case': {},
  });
  await renderScreen(ReportQueueScreen);
  await screen.findByText('Suplanta a otra');
  expect(screen.queryByText('Retirar')).toBeNull();
  fireEvent.press(screen.getByText('Suspender cuenta'));
  await screen.findByText('¿Suspender a @ana_gk?');
  const decisions = () => calls.filter(({ route }) => route.startsWith('PATCH'));
  expect(decisions()).toEqual([]);
  fireEvent.changeText(screen.getByLabelText('Motivo'), 'Suplantación');
  fireEvent.press(screen.getAllByText('Suspender cuenta').at(-1));
  await screen.findByText('Cuenta suspendida');
  expect(decisions()).toMatchObject([{ body: { outcome: 'suspended', reason: 'Suplantación' } }]);
});
