import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { Overlays } from '../components/layout/Overlays';
import { useLeaveGuard } from './useLeaveGuard';

const Stack = createNativeStackNavigator();
const Home = () => null;
function Form() {
  useLeaveGuard(true);
  return null;
}

test('the back button and the back swipe both ask before unsaved text is left', async () => {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
      <Overlays />
    </NavigationContainer>,
  );
  const answer = (label: string) => act(async () => fireEvent.press(screen.getByText(label)));

  act(() => navigation.goBack());
  await answer('Cancelar');
  expect(navigation.getCurrentRoute().name).toBe('Form');

  const form = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(form.props.preventNativeDismiss).toBe(true);
  fireEvent(form, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await answer('Descartar');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});
