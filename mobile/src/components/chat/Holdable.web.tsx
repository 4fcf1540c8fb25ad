import type { ReactElement } from 'react';
import { Touchable } from '../ui/Touchable';
import type { HoldProps } from './hold-props';

/** A mouse and a keyboard have no long press, so a click and Enter do the same. */
export function Holdable({ onHold, children }: HoldProps): ReactElement {
  return (
    <Touchable aria-haspopup="dialog" onLongPress={onHold} onPress={onHold}>
      {children}
    </Touchable>
  );
}
