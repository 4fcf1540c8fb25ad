import type { TrophyResult } from '../enums';
import type { ImportedEntry } from './inputs';
import { meansPresent } from '../season-reader';
import type { Section } from './headings';
import type { PasteOwner, Statement } from './statement';
import { foldInPlace, termKey } from './text';
import {
  answerNamed,
  categoryNamed,
  LOAN_WORDS,
  nameSuggests,
  RESULT_WORDS,
  resultNamed,
  roleNamed,
  spellTypeNamed,
} from './vocabulary';

type Fields = Partial<ImportedEntry>;

const RESULT_AFFIXES = (['runner_up', 'third', 'champion'] as const).map((result) => ({
  result,
  pattern: new RegExp(
    `^(?:${RESULT_WORDS[result]}) (?!de campeones|de goleo)(?:(?:del?|en|of|in) )?(?:(?:la|el|the) )?|(?<! de| of) (?:${RESULT_WORDS[result]})$`,
  ),
}));
const PROMOTION = new RegExp(`^(?:${RESULT_WORDS.promotion})\\b| promotion$`);
const LOAN_AFFIX = new RegExp(`^${LOAN_WORDS} (?:(?:al?|en|to|at) )?(?:el )?| ${LOAN_WORDS}$`);
const NARRATION =
  /^(?:(?:y|luego|despues|and|then) )?(?:(?:jugue|juego|estuve|milite|jugador|jugadora) (?:en|con|para|del?)|(?:i )?play(?:ed)? (?:for|at|with)|en(?= el | la )|at) (?:(?:el|la) )?/;
const WON_WITH = /(?:^| )(?:con|with) (?:(?:el|la|los|las) )?/;

/** The text without the match of a pattern over its folded form, or undefined if there is none. */
function without(text: string, pattern: RegExp): string | undefined {
  const match = pattern.exec(foldInPlace(text));
  return match ? text.slice(0, match.index) + text.slice(match.index + match[0].length) : undefined;
}

/** "Subcampeón de la Copa" is the Copa, with a result. A promotion keeps its words: "Ascenso a Tercera". */
function splitResult(text: string): { name: string; result?: TrophyResult } {
  for (const { result, pattern } of RESULT_AFFIXES) {
    const name = without(text, pattern);
    if (name) return { name, result };
  }
  return { name: text, result: PROMOTION.test(foldInPlace(text)) ? 'promotion' : undefined };
}

/** What a piece says if it is a mark and not a name. */
function markOf(piece: string, { sport, country }: PasteOwner): Fields | undefined {
  const key = termKey(piece);
  const categoryCode = categoryNamed(piece.replace(/^categor[ií]a /i, ''), sport, country);
  if (categoryCode) return { categoryCode };
  const role = roleNamed(piece.replace(/^(?:como|as) /i, ''), sport);
  if (role) return { role };
  const spellType = key.length > 1 && spellTypeNamed(piece);
  if (spellType) return { spellType };
  if (meansPresent(piece)) return { current: true };
  const answer = key.length > 1 && answerNamed(piece);
  return answer ? { federated: answer === 'yes' } : undefined;
}

function spellFields(texts: string[]): Fields {
  const at = Math.max(
    0,
    texts.findIndex((text) => nameSuggests(text) !== 'country'),
  );
  const written = texts[at] ?? '';
  const told = without(written, NARRATION) ?? written;
  const lent = without(told, LOAN_AFFIX);
  const name = lent ?? told;
  return {
    kind: 'club',
    name,
    spellType: lent ? 'loan' : nameSuggests(name) === 'selection' ? 'selection' : undefined,
    note: texts.filter((_text, index) => index !== at).join(' · '),
  };
}

function trophyFields(texts: string[]): Fields {
  const fields: Fields = { kind: 'trophy' };
  const notes: string[] = [];
  for (const text of texts) {
    const withClub = WON_WITH.exec(foldInPlace(text));
    if (withClub) fields.wonWith = text.slice(withClub.index + withClub[0].length);
    const said = withClub ? text.slice(0, withClub.index) : text;
    const result = resultNamed(said);
    if (result) fields.result = result;
    else if (said && fields.name) notes.push(said);
    else if (said) Object.assign(fields, defined(splitResult(said)));
  }
  if (nameSuggests(fields.name ?? '') === 'individual') fields.result = 'individual';
  if (fields.result === 'promotion') fields.name ??= texts[0];
  return { ...fields, note: notes.join(' · ') };
}

function soundsLikeTrophy(text: string): boolean {
  const suggested = nameSuggests(text);
  return (
    suggested === 'trophy' ||
    suggested === 'individual' ||
    Boolean(resultNamed(text) ?? splitResult(text).result)
  );
}

const defined = <Values extends object>(values: Values): Partial<Values> =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Partial<Values>;

/** Works out which piece is the name and what the others say. Text with no known meaning goes to the note. */
export function fieldsOf(
  { fields, pieces, seasons }: Statement,
  section: Section,
  owner: PasteOwner,
): Fields {
  const marks: Fields = {};
  const texts: string[] = [];
  const read = pieces.map((piece) => ({
    piece,
    mark: markOf(piece, { ...owner, sport: fields.sport ?? owner.sport }),
  }));
  const hasName = read.some(({ piece, mark }) => !mark && !resultNamed(piece));
  const wantsTrophy =
    (fields.kind ?? section.kind) === 'trophy' || pieces.some((piece) => resultNamed(piece));
  for (const { piece, mark } of read) {
    // A league is a category beside a club, and the name when it is what was won.
    const namesTrophy = mark?.categoryCode && wantsTrophy && (!hasName || piece === pieces[0]);
    if (mark && !namesTrophy && !Object.keys(mark).some((field) => field in marks))
      Object.assign(marks, mark);
    else texts.push(piece);
  }

  const isTrophy = fields.kind
    ? fields.kind === 'trophy'
    : section.kind === 'trophy' ||
      owner.accountType === 'club' ||
      soundsLikeTrophy(texts[0] ?? '') ||
      (wantsTrophy && !hasName);
  const named = isTrophy ? trophyFields(texts) : spellFields(texts);
  // "Campeón Apertura 2021" names the tournament by its season.
  if (isTrophy && named.result) named.name ??= /apertura|clausura/i.exec(seasons[0] ?? '')?.[0];
  const note = [fields.note, named.note].filter(Boolean).join(' · ');
  return { ...defined(section), ...defined(named), ...marks, ...defined(fields), note };
}
