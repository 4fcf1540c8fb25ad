import { CommentInput } from '@cantera/domain/posts/inputs';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { useAddComment } from '../../hooks/useComments';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMentionPicker } from '../../hooks/useMentionPicker';
import { useOnline } from '../../hooks/useOnline';
import { usePostTexts } from '../../i18n/posts';
import { palette } from '../../theme';
import { TextBox } from '../form/TextBox';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { MentionSuggestions } from './MentionSuggestions';

export interface CommentBarHandle {
  focus: () => void;
}

interface Props {
  postId: string;
  ref: Ref<CommentBarHandle>;
}

function CommentForm({ postId, ref, onSent }: Props & { onSent: () => void }): ReactElement {
  const t = usePostTexts();
  const online = useOnline();
  const addComment = useAddComment(postId);
  const form = useForm({
    inputClass: CommentInput,
    initialValues: { text: '' },
    onSubmit: (input) => addComment(input).then(onSent),
  });
  const { value, onChange, error } = form.field('text');
  const { input, suggestions, choose } = useMentionPicker(value, onChange);
  useImperativeHandle(ref, () => ({ focus: () => input.ref.current?.focus() }));
  useLeaveGuard(form.unsaved);
  return (
    <>
      <MentionSuggestions cards={suggestions} onChoose={choose} />
      <Notice tone="error" message={error ?? form.failure} />
      <Row style={styles.bar}>
        <Column grow>
          <TextBox
            multiline
            {...input}
            label={t('comment')}
            placeholder={t('commentPlaceholder')}
            value={value}
            onChange={onChange}
            invalid={Boolean(error)}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="send"
          label={t('sendComment')}
          ink="onAccent"
          disabled={!online || form.submitting || value.trim() === ''}
          onPress={form.submit}
          style={styles.send}
        />
      </Row>
    </>
  );
}

/** Each sent comment leaves a fresh form. */
export function CommentBar(props: Props): ReactElement {
  const [sent, setSent] = useState(0);
  return <CommentForm key={sent} {...props} onSent={() => setSent(sent + 1)} />;
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  input: {
    minHeight: 0,
    maxHeight: 138,
    ...(Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle)),
  },
  send: { width: 52, height: 52, backgroundColor: palette.accent },
});
