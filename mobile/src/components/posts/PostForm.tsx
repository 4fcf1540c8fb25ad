import { PostInput } from '@cantera/domain/posts/inputs';
import { POST_MAX } from '@cantera/domain/posts/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMentionPicker } from '../../hooks/useMentionPicker';
import { useOnline } from '../../hooks/useOnline';
import { useSavePost, type DraftVideo } from '../../hooks/useSavePost';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import type { ShownPost } from '../../services/posts';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Screen } from '../layout/Screen';
import { Notice } from '../ui/Notice';
import { MentionSuggestions } from './MentionSuggestions';
import { VideoField } from './VideoField';

interface Props {
  /** The post to edit. */
  post?: ShownPost;
  onSaved: (post: ShownPost) => void;
}

export function PostForm({ post, onSaved }: Props): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const online = useOnline();
  const save = useSavePost(post?.id);
  const video: DraftVideo = post && post.videoStatus !== 'none' ? 'kept' : null;
  const form = useForm<PostInput, { text: string; video: DraftVideo }>({
    inputClass: PostInput,
    initialValues: { text: post?.text ?? '', video },
    onSubmit: (input, values, changes) =>
      save((post ? changes : input).text, post && values.video === video ? 'kept' : values.video).then(
        onSaved,
      ),
  });
  const text = form.field('text');
  const { input, suggestions, choose } = useMentionPicker(text.value, text.onChange);
  useLeaveGuard(form.unsaved);
  const length = [...text.value.trim()].length;

  return (
    <Screen
      scroll
      title={t(post ? 'editPost' : 'newPost')}
      footer={
        <>
          <MentionSuggestions cards={suggestions} onChoose={choose} />
          <Notice tone="warning" message={online ? undefined : t('offline')} />
          <SubmitButton
            form={form}
            label={post ? common('save') : t('publish')}
            disabled={!online || (length === 0 && !form.values.video)}
          />
        </>
      }
    >
      <TextField
        multiline
        autoFocus
        {...text}
        {...input}
        label={t('text')}
        placeholder={t('textPlaceholder')}
        hint={`${length} / ${POST_MAX}`}
        style={styles.text}
      />
      <VideoField {...form.field('video')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
