import type { PastedEntry } from '@cantera/domain/history/paste/replies';
import type { ReactElement } from 'react';
import { StatRows } from './StatFigures';

/** The figures that were read with an entry. */
export function PasteFigures({ entry: { sport, stats } }: { entry: PastedEntry }): ReactElement | null {
  if (!stats) return null;
  return <StatRows profileSport={sport} lines={stats.map((line) => ({ ...line, sport, spellId: null }))} />;
}
