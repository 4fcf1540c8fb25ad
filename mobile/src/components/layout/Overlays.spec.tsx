import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Modal } from 'react-native';
import { askToConfirm, flashMessage } from '../../store/overlays';
import { Overlays } from './Overlays';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

async function renderWithKeyboardOpen() {
  render(<Overlays />);
  const layer = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0].children[0];
  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => {
    await layer.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } } });
    for (const event of ['keyboardWillShow', 'keyboardDidShow'])
      DeviceEventEmitter.emit(event, { endCoordinates });
  });
  return layer;
}

test('a toast shows above a keyboard that was already open', async () => {
  const layer = await renderWithKeyboardOpen();
  act(() => flashMessage({ message: 'Guardado' }));
  expect(layer).toContainElement(screen.getByText('Guardado'));
  expect(layer).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test("a question closes the keyboard, and Android's back button answers no", async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderWithKeyboardOpen();
  let answer: Promise<boolean>;
  act(() => void (answer = askToConfirm({ title: '¿Descartar?', confirmLabel: 'Descartar' })));
  expect(dismiss).toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(await answer).toBe(false);
});
