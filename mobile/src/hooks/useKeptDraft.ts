import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { accountKey } from '../services/account-storage';
import { useMe } from './useMe';

export interface KeptDraft<Value> {
  /** What the device held when the screen opened. */
  found: Value | null;
  /** Null forgets the draft. */
  keep: (value: Value | null) => void;
}

/** Unsaved work that outlives the screen and the app. Undefined until the device has been read. */
export function useKeptDraft<Value>(name: string): KeptDraft<Value> | undefined {
  const key = accountKey(useMe().id, `draft.${name}`);
  const [read, setRead] = useState<{ key: string; found: Value | null }>();

  useEffect(() => {
    void AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? 'null') as Value | null)
      .catch(() => null)
      .then((found) => setRead({ key, found }));
  }, [key]);

  const keep = useCallback(
    (value: Value | null) => {
      const write =
        value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
      // A full disk must not stop the typing: the screen still holds the text.
      write.catch(() => undefined);
    },
    [key],
  );
  return read?.key === key ? { found: read.found, keep } : undefined;
}
