import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { rememberPost, useDeletePost, useEditable, useToggleLike } from '../../hooks/usePosts';
import { usePostTexts } from '../../i18n/posts';
import type { ShownPost } from '../../services/posts';
import { useVideoUploads } from '../../store/video-uploads';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Byline } from './Byline';
import { UploadState } from './UploadState';
import { VideoTile } from './VideoTile';

interface Props {
  post: ShownPost;
  /** On the post's own screen. */
  detail?: { player: ReactNode; onComment: () => void; onDeleted: () => void };
}

function LikeButton({ post }: { post: ShownPost }): ReactElement {
  const t = usePostTexts();
  const [liked, toggle] = useToggleLike(post);
  const count = post.likeCount + Number(liked) - Number(post.liked);
  const ink = liked ? 'accentText' : 'muted';
  return (
    <Touchable aria-label={t(liked ? 'unlike' : 'like', { count })} onPress={toggle} style={styles.action}>
      <Icon name={liked ? 'heart' : 'heart-outline'} size={22} ink={ink} />
      <Text variant="label" ink={ink}>
        {count}
      </Text>
    </Touchable>
  );
}

export const PostCard = memo(function PostCard({ post, detail }: Props): ReactElement {
  const t = usePostTexts();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const me = useMe();
  const editable = useEditable(post);
  const remove = useDeletePost(post.id, detail?.onDeleted);
  const go = (screen: 'PostDetail' | 'Composer'): void => {
    rememberPost(queries, post);
    navigation.navigate(screen, { postId: post.id });
  };
  const open = (): void => go('PostDetail');
  const sending = useVideoUploads((uploads) => uploads[post.id] !== undefined);
  const unfinished = sending || post.videoStatus === 'uploading' || post.videoStatus === 'failed';

  return (
    <Panel role="article" gap="sm" style={styles.card}>
      <Byline
        kind="post"
        writing={post}
        edited={post.editedAt !== null}
        onEdit={editable ? () => go('Composer') : undefined}
        onDelete={remove}
      />
      <LinkedText text={post.text} mentionedUsernames={post.mentionedUsernames} />
      {post.videoUrl && (detail?.player ?? <VideoTile post={post} onPress={open} />)}
      {unfinished && post.authorId === me.id && <UploadState post={post} />}
      <Row gap="md">
        <LikeButton post={post} />
        <Touchable
          aria-label={t('openComments', { count: post.commentCount })}
          onPress={detail?.onComment ?? open}
          style={styles.action}
        >
          <Icon name="chatbubble-outline" ink="muted" />
          <Text variant="label" ink="muted">
            {post.commentCount}
          </Text>
        </Touchable>
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
