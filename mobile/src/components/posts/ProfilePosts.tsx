import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useAccountPosts } from '../../hooks/usePosts';
import { usePostTexts } from '../../i18n/posts';
import { space } from '../../theme';
import { NothingHere } from '../ui/NothingHere';
import { Column } from '../ui/Layout';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { ListHeading } from './ListHeading';
import { PostCard } from './PostCard';
import { VideoTile } from './VideoTile';

function Highlights({ userId }: { userId: string }): ReactElement | null {
  const t = usePostTexts();
  const navigation = useNavigation();
  const { ago } = useDates();
  const query = useAccountPosts(userId, 'highlights');
  const posts = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (posts.length === 0) return null;
  return (
    <>
      <ListHeading title={t('highlights')} />
      <FlatList
        horizontal
        data={posts}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        renderItem={({ item: post }) => (
          <Column gap="xs" style={styles.highlight}>
            <VideoTile post={post} onPress={() => navigation.navigate('PostDetail', { postId: post.id })} />
            <Text variant="caption" ink="muted" numberOfLines={2}>
              {post.text || ago(post.createdAt)}
            </Text>
          </Column>
        )}
      />
    </>
  );
}

/** The scrolling body of a profile: `header`, then its highlights and posts. */
export function ProfilePosts({
  profile,
  header,
}: {
  profile: ProfilePage;
  header: ReactElement;
}): ReactElement {
  const t = usePostTexts();
  return (
    <PagedList
      spaced
      underHeader={1}
      query={useAccountPosts(profile.id, 'posts')}
      header={
        <>
          {header}
          <Highlights userId={profile.id} />
          <ListHeading title={t('posts')} />
        </>
      }
      renderItem={(post) => <PostCard post={post} />}
      empty={<NothingHere icon="newspaper-outline" title={t('noPosts')} />}
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: 12, paddingHorizontal: space.md, paddingTop: 12 },
  highlight: { width: 200 },
});
