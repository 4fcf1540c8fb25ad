import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, palette, space, TABLE_WIDTH } from '../../theme';
import { Column } from '../ui/Layout';
import { Scroller } from '../ui/Scroller';
import { Header, type HeaderProps } from './Header';
import { InTabContext } from './in-tab';
import { OfflineBanner } from './OfflineBanner';

interface Props extends Omit<HeaderProps, 'isTab'> {
  children: ReactNode;
  /** Scrolls and pads the children. Leave it off when they are a list. */
  scroll?: boolean;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Takes the window's width, for a table. Other screens are a centred column. */
  wide?: boolean;
}

/** The frame of every screen: header, offline banner, safe areas and room for the keyboard. */
export function Screen({ children, scroll, footer, wide, ...header }: Props): ReactElement {
  const isTab = use(InTabContext);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, wide && styles.wide, !isTab && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...header} isTab={isTab} />
        <OfflineBanner />
        {scroll ? (
          <Scroller tabIndex={0} contentContainerStyle={styles.padded}>
            {children}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...centredColumn, flex: 1, backgroundColor: palette.ground },
  wide: { maxWidth: TABLE_WIDTH },
  fill: { flex: 1 },
  padded: { padding: space.md, paddingBottom: space.xl, gap: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
  },
});
