import type { View } from 'react-native';

export interface FieldFault {
  view: View;
  isInFront: () => boolean;
  reveal: () => void;
}

/** The fields that show an error now. */
export const fieldFaults = new Set<FieldFault>();

const topOf = ({ view }: FieldFault): Promise<number> =>
  new Promise((resolve) => view.measureInWindow((_x, y) => resolve(y)));

/** Scrolls to the topmost field at fault, focuses it and announces it. Resolves to whether there is one. */
export async function revealFirstFault(): Promise<boolean> {
  const faults = [...fieldFaults].filter(({ isInFront }) => isInFront());
  const tops = await Promise.all(faults.map(topOf));
  const first = faults[tops.indexOf(Math.min(...tops))];
  first?.reveal();
  return first !== undefined;
}
