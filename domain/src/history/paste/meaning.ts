import type { EntryKind } from '../enums';
import { readSeasons } from '../season-reader';
import { DOUBTS, type Doubt } from './doubts';
import { doubtAboutName } from './name-doubts';
import type { Fields, Line, PasteOwner, Section, Statement } from './statement';
import { foldInPlace, without } from './text';
import { splitClub, splitResult } from './trophy-name';
import { isLeague } from './words/catalog-words';
import { clueOf, isPrizeClue, isTeamClue, type Clue } from './words/clues';
import { isNationalSide, isPlace, nationNamed } from './words/places';

/** A statement with its kind and name settled. */
export interface Meaning {
  fields: Fields;
  notes: string[];
  doubt?: Doubt;
}

export interface Setting {
  line: Line;
  owner: PasteOwner;
  /** A label or an unknown heading above may or may not reach this line. */
  unsure: boolean;
}

type Verdict = [kind: EntryKind, sure: boolean];

/** Whether a typed season is a spell of several, which no trophy has. Any date will do for today. */
function isRange(typed: string): boolean {
  const reading = readSeasons(typed, '2999-01-01');
  return !reading.fault && (reading.current || reading.endSeason !== null);
}

function kindUnder(section: Section, clue: Clue | undefined, statement: Statement): Verdict | undefined {
  const { names, words, seasons, count } = statement;
  if (section.kind === 'qualification') {
    if (clue === 'individual' || clue === 'trophy') return ['trophy', false];
    // "Formación" also heads the clubs that someone came up through.
    if (isTeamClue(clue) || words.category) return ['club', false];
    return ['qualification', names.some(clueOf) || !seasons.some(isRange)];
  }
  if (section.kind !== 'trophy') return undefined;
  const namesPrize = words.result || count || isLeague(statement.fields.categoryCode) || names.length > 1;
  return !namesPrize && (isTeamClue(clue) || (!clue && seasons.some(isRange)))
    ? ['club', false]
    : ['trophy', true];
}

/** Weighs the name, its marks and its section. Where they disagree, or nothing speaks, the verdict is not sure. */
function kindOf(statement: Statement, { line: { section }, owner, unsure }: Setting): Verdict {
  const { names, words, fields, count, seasons } = statement;
  const lead = splitClub(names[0] ?? '').name;
  const clue = clueOf(lead);
  if (fields.kind && fields.kind !== 'stats')
    return [fields.kind, !(fields.kind === 'club' && (clue === 'trophy' || clue === 'individual'))];
  if (owner.accountType === 'club') return ['trophy', true];
  if (splitResult(lead).result) return ['trophy', true];
  if (clue === 'qualification') return ['qualification', true];
  const sectioned = kindUnder(section, clue, statement);
  if (sectioned) return sectioned;
  if (isTeamClue(clue))
    return [
      'club',
      !names.slice(1).some((name) => /^(?:trophy|individual)$/.test(clueOf(name) ?? '')) ||
        seasons.some(isRange),
    ];
  if (clue === 'individual' || clue === 'trophy') return ['trophy', true];
  if (clue === 'league') {
    if (names.length > 1 && !words.result && !count) return ['club', false];
    return seasons.some(isRange) && !count
      ? ['club', false]
      : ['trophy', section.kind !== 'club' || Boolean(words.result ?? count)];
  }
  if (words.result || count) return ['trophy', names.length === 0 || (count ?? 0) > 1];
  if (names.length === 0 && isLeague(fields.categoryCode) && !fields.wonWith && !words.role)
    return ['trophy', false];
  if (names.length === 0 && words.category && fields.wonWith) return ['trophy', false];
  if (names.length > 0 && fields.wonWith && clueOf(fields.wonWith) === 'club') return ['trophy', false];
  const isListOfEditions =
    seasons.length > 1 && !seasons.some(isRange) && !section.kind && statement.doubt !== DOUBTS.listOrRange;
  return ['club', !isListOfEditions && (!unsure || seasons.some(isRange))];
}

function spellOf({ names, bracketed, fields, notes, words }: Statement, section: Section): Meaning {
  const { wonWith, result: _result, ...own } = fields;
  const candidates =
    names.length > 1 ? names.filter((name) => !nationNamed(name) && clueOf(name) !== 'league') : names;
  const named =
    candidates.length > 1 && !own.kind ? candidates.find((name) => clueOf(name) === 'club') : undefined;
  const name = (own.kind ? names[0] : undefined) ?? named ?? candidates[0] ?? names[0] ?? wonWith;
  const rivals = candidates.filter(
    (other) => other !== name && !bracketed.includes(other) && !isPlace(other),
  );
  const isSelection =
    name &&
    !own.spellType &&
    (own.kind ? isNationalSide(name) || /^selecci/i.test(name) : clueOf(name) === 'selection');
  return {
    fields: {
      ...(!words.role && { role: section.role }),
      spellType: isSelection ? 'selection' : section.spellType,
      ...own,
      kind: 'club',
      name,
    },
    notes: [
      ...notes,
      ...names.filter((other) => other !== name),
      words.result ?? '',
      wonWith && wonWith !== name ? wonWith : '',
    ],
    doubt: rivals.length > 0 && !isTeamClue(clueOf(name)) ? DOUBTS.whichName : undefined,
  };
}

const FELL_SHORT =
  /semi-? ?final|cuartos|octavos|quarter|particip|nominad|nominee|nominat|candidat|convocad|clasificad|qualif|descens|relegat|play-?off|\b(?:[4-9]|\d\d)\.? ?(?:o|to|th)\b|\b(?:cuarto|quinto|sexto|fourth|fifth) (?:puesto|lugar|place)|\bfinal\b|\brecord\b|\bdebut/;
const OF_THE_SEASON = / (?:de la|del|en la|en el|of the) (?:temporada|ano|season|torneo)$/;

function trophyOf({ names, fields, notes, words, seasons }: Statement, section: Section): Meaning {
  const parts = names.map(splitClub);
  const clues = parts.map(({ name }) => clueOf(name));
  const prizeAt = parts.findIndex(({ name }, index) => isPrizeClue(clues[index]) || splitResult(name).result);
  // A league is a category beside a trophy, and the name when it is what was won.
  const leagueIsName = prizeAt < 0 && words.category && (isLeague(fields.categoryCode) || names.length === 0);
  const at = leagueIsName
    ? -1
    : prizeAt >= 0
      ? prizeAt
      : Math.max(
          0,
          clues.findIndex((clue) => !isTeamClue(clue)),
        );
  const written = leagueIsName ? words.category : parts[at]?.name;
  const isIndividual = clues.includes('individual') || section.result === 'individual';
  const split = splitResult(written ?? '');
  const others = names.filter((_name, index) => index !== at);
  const club =
    fields.wonWith ?? parts[at]?.club ?? others.find((name) => clueOf(name) === 'club' && !isIndividual);
  const said = fields.result ?? (clues[at] === 'individual' ? undefined : split.result);
  const result =
    isIndividual && (said ?? 'champion') === 'champion' ? 'individual' : (said ?? section.result);
  const name = result === 'individual' ? written : (without(split.name, OF_THE_SEASON) ?? split.name);
  // "Campeón Apertura 2021" names the tournament by its season, and "Ascenso" is its own name.
  const implied =
    result === 'promotion' ? words.result : said && /apertura|clausura/i.exec(seasons[0] ?? '')?.[0];
  const rest = [...notes, ...others.filter((other) => other !== club)];
  const saysOtherwise =
    (!said && FELL_SHORT.test(foldInPlace([written, ...rest].join(' '))) && result !== 'individual') ||
    (result !== 'individual' && rest.some((text) => (splitResult(text).result ?? result) !== result)) ||
    (isIndividual && result !== 'individual');
  const isUnknownAward = section.mixed && !result && !isPrizeClue(clues[at]) && !leagueIsName;
  return {
    fields: {
      ...fields,
      kind: 'trophy',
      name: name || implied,
      result: isUnknownAward ? 'individual' : result,
      wonWith: club,
      ...(leagueIsName && { categoryCode: undefined }),
    },
    notes: rest,
    doubt:
      saysOtherwise || isUnknownAward
        ? DOUBTS.result
        : isTeamClue(clues[at]) && !split.result
          ? DOUBTS.whichName
          : undefined,
  };
}

function qualificationOf({ names, fields, notes, words }: Statement): Meaning {
  const texts = [words.role && !notes.includes(words.role) ? words.role : '', ...names].filter(Boolean);
  const name =
    texts.find((text) => clueOf(text) === 'qualification') ??
    texts.find((text) => clueOf(text) !== 'school') ??
    texts[0];
  return {
    fields: { kind: 'qualification', name, endSeason: fields.endSeason, current: fields.current },
    notes: [...texts.filter((text) => text !== name), ...notes],
  };
}

/** Works out what kind of entry a statement is, which of its texts is the name, and what is in doubt. */
export function meaningOf(statement: Statement, setting: Setting): Meaning {
  const { fields, notes, doubt } = statement;
  if (fields.name !== undefined || fields.kind === 'stats')
    return { fields: { ...fields, kind: fields.kind ?? 'club' }, notes, doubt };
  const [kind, isSure] = kindOf(statement, setting);
  const { section } = setting.line;
  const meaning =
    kind === 'club'
      ? spellOf(statement, section)
      : kind === 'trophy'
        ? trophyOf(statement, section)
        : qualificationOf(statement);
  const nameDoubt = doubtAboutName(meaning.fields, { inColumn: setting.line.table !== undefined });
  const standing = kind !== 'club' && doubt?.field === 'endSeason' ? undefined : doubt;
  return { ...meaning, doubt: standing ?? (isSure ? undefined : DOUBTS.kind) ?? meaning.doubt ?? nameDoubt };
}
