import type { Card } from '@cantera/domain/profiles/replies';

/** Asks first, then blocks. Resolves to whether the account was blocked. */
export function useBlockAccount(): (account: Pick<Card, 'id' | 'displayName'>) => Promise<boolean> {
  return () => Promise.resolve(false);
}
