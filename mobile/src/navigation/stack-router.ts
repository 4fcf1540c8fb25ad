import {
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';

type State = StackNavigationState<ParamListBase>;

/**
 * Opens one profile, offer or post over another of its kind, where React Navigation would replace it.
 * `getId` does that too, but it reorders the stack, which freezes phones (react-native-screens issue 4382).
 */
export function stackOverSameScreen<Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
      const top = state.routes[state.index];
      const isAnother =
        action.type === 'NAVIGATE' &&
        name !== 'Tabs' &&
        top?.name === name &&
        JSON.stringify(top?.params) !== JSON.stringify(params);
      return router.getStateForAction(state, isAnother ? { ...action, type: 'PUSH' } : action, options);
    },
  };
}
