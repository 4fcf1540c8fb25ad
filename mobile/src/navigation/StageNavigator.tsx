import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { BelowTheFold } from '../components/ui/BelowTheFold';
import { useOverlays } from '../store/overlays';
import { palette } from '../theme';
import { useLanding } from './landing';
import { createStackNavigator } from './navigators';
import { ScreenPreloader } from './ScreenPreloader';
import { screenLayout } from './screen-layout';
import { stackOverSameScreen } from './stack-router';
import { linkingFor, STAGES, type Stage } from './stages';

const LiveConnection = lazy(() => import('../components/chat/LiveConnection'));

const Stack = createStackNavigator();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.accent, background: palette.ground },
};

/** A question is about the screen that asked it, and would cover the one that a link opens. */
const DROPPING_QUESTIONS = { focus: () => useOverlays.getState().question?.answer(false) };

/** Give it a new key for each stage. */
export function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const landing = useLanding(stage);
  return (
    <NavigationContainer
      initialState={landing}
      theme={THEME}
      linking={linkingFor(stage)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenListeners={DROPPING_QUESTIONS}
        UNSTABLE_router={stackOverSameScreen}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(STAGES[stage]).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {stage === 'member' && (
        <BelowTheFold>
          <Suspense>
            <LiveConnection />
            <ScreenPreloader />
          </Suspense>
        </BelowTheFold>
      )}
    </NavigationContainer>
  );
}
