import { PRO_ROLES, type Country, type ProRole, type Sport } from '../../catalog/enums';
import { catalogOf, SPORT_CATALOGS, type CatalogTerm } from '../../catalog/sports';
import type { EntryKind, SpellType, TrophyResult } from '../enums';
import { termKey } from './text';

/** Makes a look-up from patterns over `termKey` text, each of which must match all of it. */
export function lookUp<Meaning extends string>(
  patterns: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const rules = Object.entries<string>(patterns).map(
    ([meaning, pattern]) => [meaning as Meaning, new RegExp(`^(?:${pattern})$`)] as const,
  );
  return (text) => {
    const key = termKey(text);
    return rules.find(([, rule]) => rule.test(key))?.[0];
  };
}

export const kindNamed = lookUp<EntryKind>({
  club: 'club|etapa|spell|equipo|team',
  trophy: 'trophy|trofeo|titulo|title|palmares|honou?r|premio|award',
  qualification: 'titulacion|qualification',
});

export const LOAN_WORDS = '(?:en |a |on )?(?:cedid[oa]|cesion|prestamo|loan(?:ed)?)';

export const spellTypeNamed = lookUp<SpellType>({
  team: 'team|equipo|club|traspaso|fichaje|transfer',
  loan: `${LOAN_WORDS}(?: (?:por|del?|from) .+| transfer)?|ced|c`,
  selection: 'seleccion(?: nacional| autonomica| estatal)?|selection|national team',
});

export const RESULT_WORDS: Record<TrophyResult, string> = {
  runner_up:
    'sub ?-?campeon(?:a|es|as|ato)?|runners?[ _-]up|finalistas?|(?:segundo|2 ?[oº°]?|2do) (?:puesto|lugar|clasificado)|(?:second|2nd) place|medalla de plata|silver medal',
  third:
    '(?:tercer|3 ?[oº°]?|3 ?er) (?:puesto|lugar|clasificado)|(?:third|3rd) place|medalla de bronce|bronze medal',
  champion:
    'campeon(?:a|es|as)?|ganador(?:a|es)?|champions?(?! league| cup)|winners?|(?:primer|1 ?[oº°]?|1 ?er) (?:puesto|lugar|clasificado)|(?:first|1st) place|medalla de oro|gold medal',
  promotion: 'ascenso(?! mx)|promotion|promoted',
  individual: '(?:premio |distincion )?individual(?: award)?',
};

export const resultNamed = lookUp<TrophyResult>({
  ...RESULT_WORDS,
  runner_up: `${RESULT_WORDS.runner_up}|segund[oa]|plata|silver|2 ?[oa]|2nd`,
  third: `${RESULT_WORDS.third}|tercer[oa]|third|bronce|bronze|3 ?[oa]|3rd`,
  champion: `${RESULT_WORDS.champion}|primer[oa]|oro|gold|1 ?[oa]|1st`,
});

/** What a name alone says about an entry. */
export const nameSuggests = lookUp({
  individual:
    '(?:.* )?(?:mvp|pichichi|zamora de .+|trofeo zamora|maxim[oa] (?:golead|anotad)ora?|mejor (?:jugadora?|porter[oa]|entrenadora?)|(?:bota|balon|guante) de oro|top scorer|golden (?:boot|ball|glove)|(?:player|team) of the|best player|premios?|once ideal|del ano|campeona? de goleo)(?: .*)?',
  trophy:
    '(?!.*\\b(?:fc|cf|cd|ud|sd|cb)\\b)(?:copa|supercopa|recopa|liga|trofeo|campeonato|torneo|eurocopa|mundial)(?: .+)?|.+ (?:cup|trophy|championship|champions league)',
  selection: 'seleccion .+|.+ national (?:\\w+ )?team(?: .+)?|(?:espana|spain|mexico) (?:sub|u) ?\\d\\d',
  country:
    'espana|spain|mexico|portugal|francia|france|italia|italy|alemania|germany|inglaterra|england|argentina|brasil|brazil|chile|colombia|uruguay|andorra|estados unidos|united states|usa|esp|mex',
});

export const answerNamed = lookUp({
  yes: 'si|s|yes|y|x|true|verdadero|1|federad[oa]|federated',
  no: 'no|n|false|falso|0|no federad[oa]|not federated|n a|',
});

const STAFF_WORDS: Record<ProRole, string> = {
  coach: '(?:primer )?entrenadora?|director(?:a)? tecnic[oa]|dt|(?:head )?coach|manager',
  assistant_coach:
    '(?:segund[oa]|2 ?[oa]) entrenadora?|auxiliar(?: tecnic[oa])?|assistant(?: coach| manager)?',
  analyst: 'analista|analyst',
  physio: 'fisio(?:terapeuta)?|physio(?:therapist)?',
  psychologist: 'psicolog[oa]|psychologist',
  nutritionist: 'nutricionista|nutriolog[oa]|nutritionist',
};
const staffNamed = lookUp(STAFF_WORDS);

/** "Sub-17", "sub17" and "U17" are one word, and so are "portera" and "portero". */
const catalogKey = (text: string): string =>
  termKey(text)
    .replace(/^(?:sub|u|under) ?(\d+)$/, 'sub $1')
    .replace(/^(porter|delanter|extrem)a\b/, '$1o');

function indexOf<Term extends CatalogTerm>(terms: Term[]): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  for (const term of terms) {
    const labels = [term.es, term.esMX ?? term.es, term.en];
    // "Liga Mexicana de Beisbol (LMB)" is also known by either half.
    const names = [...labels, ...term.es.split(/[()]/), ...term.en.split(/[()]/).slice(0, 1)];
    for (const key of new Set(names.map(catalogKey)))
      if (key) index.set(key, [...(index.get(key) ?? []), term]);
  }
  return index;
}

const SPORT_INDEX = indexOf(SPORT_CATALOGS);
const TERMS = new Map(
  SPORT_CATALOGS.map(({ code, categories, positions }) => [
    code,
    { categories: indexOf(categories), positions: indexOf(positions) },
  ]),
);

const withCode = <Term extends CatalogTerm>(terms: Term[], text: string): Term | undefined =>
  terms.find(({ code }) => code === text.trim().toLowerCase());

export const sportNamed = (text: string): Sport | undefined =>
  (withCode(SPORT_CATALOGS, text) ?? SPORT_INDEX.get(catalogKey(text))?.[0])?.code;

/** A label that both countries use, such as "Sub-23", is read as the given country's. */
export function categoryNamed(text: string, sport: Sport, country: Country): string | undefined {
  const named = TERMS.get(sport)?.categories.get(catalogKey(text)) ?? [];
  const coded = withCode(catalogOf(sport).categories, text);
  const local = named.find((category) => category.country === country);
  return ((text.includes('_') ? coded : local) ?? coded ?? named[0])?.code;
}

export function roleNamed(text: string, sport: Sport): string | undefined {
  const position =
    withCode(catalogOf(sport).positions, text) ?? TERMS.get(sport)?.positions.get(catalogKey(text))?.[0];
  return position?.code ?? PRO_ROLES.find((role) => role === text) ?? staffNamed(text);
}
