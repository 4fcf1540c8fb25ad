import { ProfileChanges } from '@cantera/domain/profiles/inputs';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { calls, NETWORK_FAILURE, refuse, serve } from '../../test/scripted-server';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextField } from '../components/form/TextField';
import { Screen } from '../components/layout/Screen';
import { changeProfile } from '../services/profiles';
import { useForm } from './useForm';

function HeightForm() {
  const form = useForm({
    inputClass: ProfileChanges,
    initialValues: { heightCm: '' },
    onSubmit: changeProfile,
  });
  return (
    <Screen title="Altura" footer={<SubmitButton form={form} label="Guardar" />}>
      <TextField label="Altura" {...form.field('heightCm')} />
    </Screen>
  );
}

async function submit(height: string) {
  await renderScreen(HeightForm);
  fireEvent.changeText(screen.getByLabelText('Altura'), height);
  fireEvent.press(screen.getByRole('button', { name: 'Guardar' }));
}

test("the server's own rules stop a bad value before it is sent", async () => {
  await submit('999');
  expect(await screen.findByText('Debe estar entre 100 y 250.')).toBeVisible();
  expect(calls).toEqual([]);
});

test("the server's refusal shows beside its field", async () => {
  serve({ 'PATCH /me': refuse(400, 'invalid', 'Revisa los datos.', { fields: { heightCm: 'No vale.' } }) });
  await submit(' 180 ');
  expect(await screen.findByText('No vale.')).toBeVisible();
  expect(calls[0].body).toEqual({ heightCm: 180 });
});

test('a network failure shows the banner and keeps what was typed', async () => {
  serve({ 'PATCH /me': NETWORK_FAILURE });
  await submit('180');
  expect(await screen.findByText(/No hay conexión/)).toBeVisible();
  expect(screen.getByText('Sin conexión')).toBeVisible();
  expect(screen.getByLabelText('Altura')).toHaveDisplayValue('180');
});
