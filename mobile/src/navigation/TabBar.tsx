import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useUnread } from '../hooks/useUnread';
import { useCommonTexts } from '../i18n/common';
import { queryKeys } from '../services/query-keys';
import { centredColumn, palette, radius, space } from '../theme';
import { TABS, type TabName } from './routes/tabs';

function UnreadMessages(): ReactElement {
  return <CountBadge count={useUnread().messages} style={styles.badge} />;
}

/** Reading on another device sends no event, so the badges are read again whenever a tab comes into view. */
function useFreshBadges(tab: number): void {
  const queries = useQueryClient();
  const inView = useIsFocused();
  useEffect(() => {
    if (inView) void queries.invalidateQueries({ queryKey: queryKeys.unread }, { cancelRefetch: false });
  }, [queries, inView, tab]);
}

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement {
  const t = useCommonTexts();
  const insets = useSafeAreaInsets();
  useFreshBadges(state.index);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map(({ key, name }, index) => {
        const { label, icons } = TABS[name as TabName];
        const active = index === state.index;
        const ink = active ? 'accentText' : 'muted';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable key={key} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
            <View style={[styles.pill, active && styles.activePill]}>
              <Icon name={icons[active ? 1 : 0]} size={22} ink={ink} />
              {name === 'Chats' && <UnreadMessages />}
            </View>
            <Text variant="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...centredColumn,
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: palette.raised,
  },
  // A long label takes room from its neighbours instead of being cut.
  tab: { flexGrow: 1, flexBasis: 'auto', alignItems: 'center', gap: 2 },
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
  activePill: { backgroundColor: palette.accentTint },
  badge: { position: 'absolute', top: -4, right: 0 },
});
