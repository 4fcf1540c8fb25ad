import type { StatLine } from '@cantera/domain/history/replies';

/** What opens a line in the stats form. A null would show in the address as text. */
export const statParamsOf = ({
  sport,
  season,
  spellId,
}: StatLine): { sport: StatLine['sport']; season?: string; spellId?: string } => ({
  sport,
  ...(season && { season }),
  ...(spellId && { spellId }),
});
