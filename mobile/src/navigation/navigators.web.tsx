// The app draws its own headers and tab bar, and the web has no transitions. These navigators keep React Navigation's
// routers, and leave its headers, animations and native screens out of the first load.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

type Options = Parameters<typeof useNavigationBuilder>[1];

interface Descriptor {
  render: () => ReactNode;
}

interface SceneProps {
  descriptor: Descriptor | undefined;
  inFront: boolean;
  /** The style of one that is not in front. */
  away: ViewStyle;
}

/** A screen is built when it first comes to the front, so one that a link puts beneath another costs nothing. */
const Scene = memo(function Scene({ descriptor, inFront, away }: SceneProps) {
  const [isBuilt, setBuilt] = useState(inFront);
  if (inFront && !isBuilt) setBuilt(true);
  return (
    isBuilt && (
      <View aria-hidden={!inFront} style={[StyleSheet.absoluteFill, !inFront && away]}>
        {descriptor?.render()}
      </View>
    )
  );
});

function scenesOf(
  state: NavigationState,
  descriptors: Record<string, Descriptor>,
  away: ViewStyle,
): ReactElement {
  return (
    <View style={styles.fill}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} inFront={index === state.index} away={away} />
      ))}
    </View>
  );
}

function Stack(options: Options): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(scenesOf(state, descriptors, styles.covered));
}

function Tabs({ tabBar, ...options }: Options & { tabBar: (props: object) => ReactNode }): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  return render(
    <>
      {scenesOf(state, descriptors, styles.otherTab)}
      {tabBar({ state, navigation })}
    </>,
  );
}

export const createStackNavigator = createNavigatorFactory(Stack);
export const createTabNavigator = createNavigatorFactory(Tabs);

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  covered: { display: 'none' },
  // It keeps its layout, so that its list does not measure every row at each change of tab.
  otherTab: { visibility: 'hidden' } as ViewStyle,
});
