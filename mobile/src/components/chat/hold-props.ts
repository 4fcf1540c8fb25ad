import type { ReactElement } from 'react';

export interface HoldProps {
  label: string;
  /** What holding does, for screen readers. */
  hint: string;
  onHold: () => void;
  children: ReactElement;
}
