import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorToast } from './useErrorMessage';

export type Toggle = [shown: boolean, toggle: () => void];

interface ToggleSteps {
  /** Quick taps under one name reach the server in order. */
  name: string;
  save: (next: boolean) => Promise<void>;
  /** Writes a state into every cached copy. */
  remember: (state: boolean) => void;
  onSaved?: () => void;
}

/** Shows a tap in its own component at once, ahead of the cached lists around it, and takes it back on a failure. */
export function useInstantToggle(stored: boolean, { name, save, remember, onSaved }: ToggleSteps): Toggle {
  const queries = useQueryClient();
  const toastError = useErrorToast();
  const [tapped, setTapped] = useState<boolean>();
  const { mutate } = useMutation({
    mutationKey: [name],
    scope: { id: name },
    mutationFn: save,
    onMutate: remember,
    onSuccess: (_reply, next) => {
      // A read that was under way may have put the old state back.
      if (queries.isMutating({ mutationKey: [name] }) === 1) remember(next);
      onSaved?.();
    },
    onError: (error, next) => {
      remember(!next);
      toastError(error);
    },
  });
  const shown = tapped ?? stored;
  const toggle = (): void => {
    setTapped(!shown);
    mutate(!shown, { onSettled: () => setTapped(undefined) });
  };
  return [shown, toggle];
}
