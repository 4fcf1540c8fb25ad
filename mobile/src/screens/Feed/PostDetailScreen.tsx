import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { CommentBar, type CommentBarHandle } from '../../components/posts/CommentBar';
import { CommentRow } from '../../components/posts/CommentRow';
import { ListHeading } from '../../components/posts/ListHeading';
import { PostCard } from '../../components/posts/PostCard';
import { PostVideo } from '../../components/posts/PostVideo';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { useComments } from '../../hooks/useComments';
import { useMe } from '../../hooks/useMe';
import { usePost } from '../../hooks/usePosts';
import { usePostTexts } from '../../i18n/posts';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

export default function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const t = usePostTexts();
  const { postId } = route.params;
  const query = usePost(postId);
  const comments = useComments(postId);
  const bar = useRef<CommentBarHandle>(null);
  const me = useMe();
  const canComment = me.accountType !== 'moderator' && showableData(query) !== undefined;
  return (
    <Screen title={t('post')} footer={canComment && <CommentBar ref={bar} postId={postId} />}>
      <Loaded query={query}>
        {(post) => (
          <PagedList
            spaced
            query={comments}
            header={
              <>
                <View style={styles.inset}>
                  <PostCard
                    post={post}
                    detail={{
                      player: <PostVideo post={post} />,
                      onComment: () => bar.current?.focus(),
                      onDeleted: () => navigation.goBack(),
                    }}
                  />
                </View>
                <ListHeading title={t('comments')} />
              </>
            }
            renderItem={(comment) => <CommentRow comment={comment} onOwnPost={post.authorId === me.id} />}
            empty={
              <Text variant="small" ink="muted" style={styles.inset}>
                {t('noComments')}
              </Text>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md, paddingTop: 12 } });
