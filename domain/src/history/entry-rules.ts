import { historyCategoriesOf } from '../catalog/history-categories';
import { PRO_ROLES, type AccountType, type Sport } from '../catalog/enums';
import { catalogOf, findTerm } from '../catalog/sports';
import type { PlainDate } from '../common/replies';
import type { Wording } from '../common/wording';
import type { FieldFaults } from '../input/check';
import type { EntryInput } from './inputs';
import type { EntryFacts, SeasonRange } from './replies';
import { SEASON_FAULTS, type SeasonFault } from './season-faults';
import { checkRange, meansPresent, readOneSeason, readSeasons } from './season-reader';

/** Whose entry is being read. The server's viewer fits. */
export interface EntryOwner {
  accountType: AccountType;
  sport: Sport;
  today: PlainDate;
}

export interface EntryReading {
  /** Where a field is at fault, it holds what was typed. */
  facts: EntryFacts;
  /** Empty when the entry is valid. */
  faults: FieldFaults;
}

const NOT_A_CATEGORY: Wording = {
  es: 'No es una categoría de este deporte. Elige una de la lista o déjala vacía.',
  en: 'This is not a category of this sport. Choose one from the list or leave it empty.',
};
const NOT_A_ROLE: Wording = {
  es: 'No es una posición de este deporte ni un cargo técnico. Elige uno de la lista o déjalo vacío.',
  en: 'This is neither a position of this sport nor a staff role. Choose one from the list or leave it empty.',
};
const TROPHIES_ONLY: Wording = {
  es: 'Un club solo añade títulos, por ejemplo «Copa Federación 2023/24».',
  en: 'A club adds only trophies, such as "Copa Federación 2023/24".',
};
const KIND_IS_FIXED: Wording = {
  es: 'El tipo de una entrada no puede cambiar. Añade una entrada nueva.',
  en: 'The kind of an entry cannot change. Add a new entry.',
};

type RangeReading = SeasonRange | { field: 'season' | 'endSeason'; fault: SeasonFault };

function readRange({ kind, season, endSeason, current }: EntryInput, today: PlainDate): RangeReading {
  const start = (kind === 'club' ? readSeasons : readOneSeason)(season, today);
  if (start.fault) return { field: 'season', fault: start.fault };
  const saysPresent = Boolean(endSeason && meansPresent(endSeason));
  const end = endSeason && !saysPresent ? readOneSeason(endSeason, today) : undefined;
  if (end?.fault) return { field: 'endSeason', fault: end.fault };

  const last = end?.season ?? start.endSeason;
  const stillThere = start.current || saysPresent || Boolean(current);
  if (kind !== 'club' && (stillThere || (last && last !== start.season)))
    return { field: 'season', fault: 'notSingle' };
  if ((stillThere && last) || (start.endSeason && last !== start.endSeason))
    return { field: 'endSeason', fault: 'twoEnds' };
  const range = checkRange({ season: start.season, endSeason: last, current: stillThere }, today);
  return range.fault ? { field: 'endSeason', fault: range.fault } : range;
}

/** Turns a checked input into what is stored: labels for seasons, defaults, and no field of another kind. */
export function readEntry(input: EntryInput, owner: EntryOwner): EntryReading {
  const isSpell = input.kind === 'club';
  const isTrophy = input.kind === 'trophy';
  // No club or federation stands behind a qualification.
  const withClub = isSpell || isTrophy;
  const range = readRange(input, owner.today);
  const facts: EntryFacts = {
    kind: input.kind,
    name: input.name.replace(/\s+/g, ' '),
    ...('field' in range
      ? { season: input.season, endSeason: input.endSeason ?? null, current: Boolean(input.current) }
      : range),
    categoryCode: withClub ? (input.categoryCode ?? null) : null,
    federated: withClub && Boolean(input.federated),
    sport: input.sport ?? owner.sport,
    note: input.note?.replace(/\r\n?/g, '\n') ?? null,
    spellType: isSpell ? (input.spellType ?? 'team') : null,
    role: isSpell ? (input.role ?? null) : null,
    clubId: withClub ? (input.clubId ?? null) : null,
    result: isTrophy ? (input.result ?? 'champion') : null,
    spellId: isTrophy ? (input.spellId ?? null) : null,
  };
  const { positions } = catalogOf(facts.sport);
  const faults: FieldFaults = {};
  if ('field' in range) faults[range.field] = SEASON_FAULTS[range.fault];
  if (!isTrophy && owner.accountType === 'club') faults.kind = TROPHIES_ONLY;
  if (facts.categoryCode && !findTerm(historyCategoriesOf(facts.sport), facts.categoryCode))
    faults.categoryCode = NOT_A_CATEGORY;
  if (facts.role && !findTerm(positions, facts.role) && !PRO_ROLES.some((role) => role === facts.role))
    faults.role = NOT_A_ROLE;
  return { facts, faults };
}

/** Reads an entry as it would be after some changes. A new end, however it is given, replaces the old one. */
export function readChanges(
  entry: EntryFacts,
  changes: Partial<EntryInput>,
  owner: EntryOwner,
): EntryReading {
  const typed = changes.season ? readSeasons(changes.season, owner.today) : undefined;
  const givesEnd =
    changes.endSeason || changes.current || (typed && !typed.fault && (typed.endSeason || typed.current));
  const { facts, faults } = readEntry(
    {
      ...entry,
      ...(givesEnd && { endSeason: null, current: false }),
      ...changes,
      kind: entry.kind,
      sport: changes.sport ?? entry.sport,
    },
    owner,
  );
  return {
    facts,
    faults: changes.kind && changes.kind !== entry.kind ? { ...faults, kind: KIND_IS_FIXED } : faults,
  };
}
