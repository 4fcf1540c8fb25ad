/** A phone has every screen's code already. */
export function ScreenPreloader(): null {
  return null;
}
