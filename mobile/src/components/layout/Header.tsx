import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../i18n/common';
import { palette, space, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface HeaderProps {
  title: ReactNode;
  /** Buttons at the right. */
  actions?: ReactNode;
  /** In place of going back in the stack. */
  onBack?: () => void;
  isTab: boolean;
}

export function Header({ title, actions, onBack, isTab }: HeaderProps): ReactElement {
  const t = useCommonTexts();
  const navigation = use(NavigationContext);
  const { top } = useSafeAreaInsets();
  const goBack = onBack ?? (navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  return (
    <LinearGradient colors={palette.headerGradient} style={[styles.header, { paddingTop: top + 12 }]}>
      {!isTab && (
        <View style={styles.side}>
          {goBack && <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />}
        </View>
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={isTab ? 'display' : 'heading'} centered={!isTab} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <Row style={styles.side}>{actions}</Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'flex-end' },
  title: { flex: 1, minWidth: 0 },
});
