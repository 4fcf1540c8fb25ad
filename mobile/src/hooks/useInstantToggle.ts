import { useState } from 'react';

export type Toggle = [shown: boolean, toggle: () => void];

/** Shows a tap in its own component at once, without waiting for the cached lists around it to be redrawn. */
export function useInstantToggle(
  stored: boolean,
  save: (next: boolean, options: { onSettled: () => void }) => void,
): Toggle {
  const [tapped, setTapped] = useState<boolean>();
  const shown = tapped ?? stored;
  const toggle = (): void => {
    setTapped(!shown);
    save(!shown, { onSettled: () => setTapped(undefined) });
  };
  return [shown, toggle];
}
