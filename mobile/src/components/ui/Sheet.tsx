import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Linking,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../i18n/common';
import { COLUMN_WIDTH, palette, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Scroller } from './Scroller';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays in view below it. */
  footer?: ReactNode;
  /** For rows that run edge to edge. */
  flush?: boolean;
}

/** A sheet lies over every screen. It hides while its own is covered, and closes when a link leads to that one. */
function useGivingWay(onClose: () => void): boolean {
  const navigation = use(NavigationContext);
  const isInFront = (): boolean => navigation?.isFocused() ?? true;
  const closeIfInFront = useEffectEvent(() => isInFront() && onClose());
  useEffect(() => {
    // The navigator takes the link first.
    const links = Linking.addEventListener('url', () => setTimeout(() => closeIfInFront()));
    return () => links.remove();
  }, []);
  return useSyncExternalStore((notify) => {
    const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
    return () => stops.forEach((stop) => stop?.());
  }, isInFront);
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, toolbar, footer, flush }: Props): ReactElement {
  const t = useCommonTexts();
  const { top, bottom } = useSafeAreaInsets();
  const isShowing = useGivingWay(onClose);
  // KeyboardAvoidingView makes no room for a keyboard that was open before it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Modal
      visible={isShowing}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while another fades out, such as the question that follows a menu.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, and so the room that is left for it.
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, { paddingTop: top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: bottom + space.md }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton bare icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          <Scroller contentContainerStyle={!flush && styles.padded}>{children}</Scroller>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: palette.raised,
  },
  header: { padding: space.sm, paddingLeft: space.md },
  title: { flex: 1, paddingVertical: space.sm },
  toolbar: { paddingHorizontal: space.md, paddingBottom: space.sm },
  padded: { paddingHorizontal: space.md, gap: space.md },
  footer: { paddingHorizontal: space.md, paddingTop: space.md },
});
