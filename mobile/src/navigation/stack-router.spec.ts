import { CommonActions, StackRouter } from '@react-navigation/native';
import { stackOverSameScreen } from './stack-router';

const OPTIONS = { routeNames: ['Tabs', 'Profile', 'Thread'], routeParamList: {}, routeGetIdList: {} };
const ANA = ['Profile', { username: 'ana' }];
const BERTA = ['Profile', { username: 'berta' }];
const THREAD = ['Thread', { conversationId: 'one' }];

test.each([
  ['one profile opens over another', [ANA, BERTA], ['Tabs', 'Profile', 'Profile']],
  ['a double tap opens a screen once', [ANA, ANA], ['Tabs', 'Profile']],
  ['a covered screen is never moved', [ANA, THREAD, ANA], ['Tabs', 'Profile', 'Thread', 'Profile']],
  ['another tab opens in the same tabs', [['Tabs', { screen: 'Offers' }]], ['Tabs']],
])('%s', (_, steps, names) => {
  const stack = StackRouter({});
  const { getStateForAction } = stackOverSameScreen(stack);
  const { routes } = steps.reduce(
    (state, [name, params]) => getStateForAction(state, CommonActions.navigate(name, params), OPTIONS),
    stack.getInitialState(OPTIONS),
  );
  expect(routes.map(({ name }) => name)).toEqual(names);
});
