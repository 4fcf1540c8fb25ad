import { completeMention, mentionBeingTyped } from '@cantera/domain/posts/text-parts';
import type { Card } from '@cantera/domain/profiles/replies';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { findMentionable } from '../services/posts';
import { queryKeys } from '../services/query-keys';
import { useDebounced } from './useDebounced';

const MOST_SUGGESTIONS = 8;

interface MentionPicker {
  /** Spread it into the text input. */
  input: Pick<TextInputProps, 'onSelectionChange'> & { ref: RefObject<TextInput | null> };
  suggestions: Card[];
  choose: (card: Card) => void;
}

export function useMentionPicker(text: string, onChange: (text: string) => void): MentionPicker {
  const ref = useRef<TextInput>(null);
  // Counted from the end, which typing does not change, since the caret's event can come before or after the text's.
  const [afterCaret, setAfterCaret] = useState(0);
  const caret = Math.max(0, text.length - afterCaret);
  const typed = mentionBeingTyped(text, caret);
  const search = useDebounced(typed) ?? '';
  const { data } = useQuery({
    queryKey: queryKeys.mentionable(search),
    queryFn: () => findMentionable(search),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
  return {
    input: {
      ref,
      onSelectionChange: ({ nativeEvent }) =>
        setAfterCaret(Math.max(0, text.length - nativeEvent.selection.end)),
    },
    suggestions: typed && search ? (data?.items.slice(0, MOST_SUGGESTIONS) ?? []) : [],
    choose: ({ username }) => {
      const completed = completeMention(text, caret, username);
      onChange(completed.text);
      setAfterCaret(completed.text.length - completed.caret);
      ref.current?.focus();
    },
  };
}
