import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from '../../theme';

/** Scrolls a view inside the nearest `Scroller` to its top. */
export const ScrollToContext = createContext<((view: View) => void) | undefined>(undefined);

/** The scrolling body of a screen or a sheet. */
export function Scroller({ children, contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: y - space.md }));
  }, []);
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </ScrollView>
  );
}
