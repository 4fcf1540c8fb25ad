import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PostCard } from '../../components/posts/PostCard';
import { NothingHere } from '../../components/ui/NothingHere';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { useMe } from '../../hooks/useMe';
import { useFeed } from '../../hooks/usePosts';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import { palette, radius, space } from '../../theme';

const FirstSteps = lazy(() => import('../../components/sharing/FirstSteps'));

const COMPOSE_SIZE = 56;

export default function FeedScreen(): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const feed = useFeed();
  const hasSearchTab = useMe().accountType === 'club';
  const search = (): void =>
    hasSearchTab ? navigation.navigate('Tabs', { screen: 'SearchTab' }) : navigation.navigate('Search');
  return (
    <Screen
      title={common('feedTab')}
      actions={
        <>
          {!hasSearchTab && <IconButton icon="search" label={common('search')} onPress={search} />}
          <NotificationBell />
        </>
      }
    >
      <PagedList
        spaced
        query={feed}
        renderItem={(post) => <PostCard post={post} />}
        empty={
          <>
            <NothingHere
              icon="people-outline"
              title={t('emptyFeed')}
              hint={t('emptyFeedHint')}
              action={{ label: common('search'), onPress: search }}
            />
            <Suspense>
              <FirstSteps />
            </Suspense>
          </>
        }
        contentContainerStyle={styles.clearOfButton}
      />
      <IconButton
        bare
        icon="create"
        ink="onAccent"
        label={t('newPost')}
        onPress={() => navigation.navigate('Composer')}
        style={styles.compose}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: COMPOSE_SIZE + 2 * space.md },
  compose: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: COMPOSE_SIZE,
    height: COMPOSE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: `0 4px 14px ${palette.accentGlow}`,
  },
});
