import { CommentInput } from '@cantera/domain/posts/inputs';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useAddComment } from '../../hooks/useComments';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMentionPicker } from '../../hooks/useMentionPicker';
import { useOnline } from '../../hooks/useOnline';
import { usePostTexts } from '../../i18n/posts';
import { SendBox } from '../form/SendBox';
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
      <SendBox
        {...input}
        label={t('comment')}
        placeholder={t('commentPlaceholder')}
        value={value}
        onChange={onChange}
        invalid={Boolean(error)}
        error={error ?? form.failure}
        action={{
          icon: 'send',
          label: t('sendComment'),
          disabled: !online || form.submitting || value.trim() === '',
          onPress: form.submit,
        }}
      />
    </>
  );
}

/** Each sent comment leaves a fresh form. */
export function CommentBar(props: Props): ReactElement {
  const [sent, setSent] = useState(0);
  return <CommentForm key={sent} {...props} onSent={() => setSent(sent + 1)} />;
}
