import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { PostForm } from '../../components/posts/PostForm';
import { UploadState } from '../../components/posts/UploadState';
import { Button } from '../../components/ui/Button';
import { LinkedText } from '../../components/ui/LinkedText';
import { Loaded } from '../../components/ui/Loaded';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { usePost } from '../../hooks/usePosts';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import type { ScreenProps } from '../../navigation/types';
import type { ShownPost } from '../../services/posts';
import { useVideoUploads } from '../../store/video-uploads';

function EditForm({ postId, onSaved }: { postId: string; onSaved: (post: ShownPost) => void }): ReactElement {
  const t = usePostTexts();
  const query = usePost(postId);
  if (query.data) return <PostForm post={query.data} onSaved={onSaved} />;
  return (
    <Screen title={t('editPost')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export default function ComposerScreen({ route, navigation }: ScreenProps<'Composer'>): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const [saved, setSaved] = useState<ShownPost>();
  const sending = useVideoUploads((uploads) => saved !== undefined && uploads[saved.id] !== undefined);
  const finished = saved !== undefined && !sending;
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const postId = route.params?.postId;
  if (!saved)
    return postId ? <EditForm postId={postId} onSaved={setSaved} /> : <PostForm onSaved={setSaved} />;
  return (
    <Screen
      scroll
      title={t('post')}
      footer={<Button variant="secondary" label={common('done')} onPress={() => navigation.goBack()} />}
    >
      <Panel>
        <LinkedText text={saved.text} mentionedUsernames={saved.mentionedUsernames} />
        {sending && <UploadState post={saved} />}
      </Panel>
      {sending && (
        <Text variant="small" ink="muted">
          {t('uploadGoesOn')}
        </Text>
      )}
    </Screen>
  );
}
