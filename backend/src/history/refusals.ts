import type { Wording } from '@cantera/domain/common/wording';
import { ENTRIES_MAX } from '@cantera/domain/history/limits';
import type { EntryFacts, HistoryEntry } from '@cantera/domain/history/replies';
import type { FieldFaults } from '@cantera/domain/input/check';
import { Problem } from '../common/problem';
import type { StoredEntry } from './entities/stored-entry.entity';
import { isLive } from './stored-rows';

export const staleEntry = (entry: HistoryEntry): Problem =>
  new Problem(
    409,
    'stale_entry',
    {
      es: 'Esta entrada ha cambiado desde que la abriste. Revísala y vuelve a intentarlo.',
      en: 'This entry has changed since you opened it. Check it and try again.',
    },
    { extra: { entry } },
  );

export const deletedEntry = (entry: HistoryEntry): Problem =>
  new Problem(
    409,
    'entry_deleted',
    {
      es: 'Esta entrada se ha eliminado desde que la abriste. Puedes recuperarla.',
      en: 'This entry was deleted since you opened it. You can bring it back.',
    },
    { extra: { entry } },
  );

export const historyFull = (): Problem =>
  new Problem(400, 'history_full', {
    es: `Un historial admite como máximo ${ENTRIES_MAX} entradas.`,
    en: `A history holds at most ${ENTRIES_MAX} entries.`,
  });

export function refuseIfFull(rows: StoredEntry[], adding: number): void {
  if (rows.filter(isLive).length + adding > ENTRIES_MAX) throw historyFull();
}

const NO_SUCH_CLUB: Wording = {
  es: 'Ese club no está en Cantera. Elige otro o escribe solo su nombre.',
  en: 'That club is not on Cantera. Choose another or just type its name.',
};
const NO_SUCH_SPELL: Wording = {
  es: 'Esa etapa no está en tu historial. Elige otra o ninguna.',
  en: 'That spell is not in your history. Choose another or none.',
};

export function linkFaults(
  { clubId, spellId }: Partial<Pick<EntryFacts, 'clubId' | 'spellId'>>,
  clubs: Set<string>,
  rows: StoredEntry[],
): FieldFaults {
  const isSpell = (row: StoredEntry): boolean => row.id === spellId && row.kind === 'club' && isLive(row);
  return {
    ...(clubId && !clubs.has(clubId) && { clubId: NO_SUCH_CLUB }),
    ...(spellId && !rows.some(isSpell) && { spellId: NO_SUCH_SPELL }),
  };
}
