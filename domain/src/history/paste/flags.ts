import { DOUBTS } from './doubts';
import { soleStatement, type Line } from './statement';
import { clueOf } from './words/clues';
import { isPlace, nationNamed } from './words/places';

// A browser copies a flag as its description: "Bandera de Italia" in Spanish, and "Italy" in English.
const DESCRIBED = /(?:Bandera del?|Flag of) (?:(?:la|las|los|the) )?(?=\p{Lu})/u;
const GLUED = /^(→ ?)?(\p{Lu}[\p{L} ]{1,30}?\p{Ll})(?=\p{Lu})/u;
const DOUBLED = /^(.{3,30}) \1( .*)?$/;
const PLACE_WORDS_MAX = 5;

/** Parts a text after the longest name of a place that it starts with. */
function splitPlace(text: string, isWanted: (place: string) => unknown): [string, string] | undefined {
  const words = text.split(' ', PLACE_WORDS_MAX);
  for (let count = words.length; count > 0; count--) {
    const place = words.slice(0, count).join(' ');
    if (isWanted(place)) return [place, text.slice(place.length + 1)];
  }
  return undefined;
}

/** "Bandera de Italia AC Borgo" and "ItalyAC Borgo" are "AC Borgo", and "Italy Italy" is "Italy". A flag with nothing after it is its country. */
export function withoutFlag(cell: string): string {
  const glued = /\p{Ll}\p{Lu}/u.test(cell) ? GLUED.exec(cell) : null;
  const text = glued && nationNamed(glued[2] ?? '') ? (glued[1] ?? '') + cell.slice(glued[0].length) : cell;
  const [, first, rest = ''] = DOUBLED.exec(text) ?? [];
  if (first && nationNamed(first)) return first + rest;
  const flag = DESCRIBED.exec(text);
  const parts = flag && splitPlace(text.slice(flag.index + flag[0].length).replace('.svg', ''), isPlace);
  return parts ? text.slice(0, flag.index) + (parts[1] || parts[0]) : text;
}

/**
 * One club may be called "México FC". Where most of a list's clubs start with a country, those were flags.
 * A lone country before a whole name may be either.
 */
export function dropListedFlags(lines: Line[]): void {
  const clubs = lines.flatMap((line) => {
    const statement = line.section.kind !== 'trophy' && line.text.includes('\t') && soleStatement(line);
    const [name] = statement ? statement.names : [];
    return statement && name && line.section.spellType !== 'selection' ? { statement, name } : [];
  });
  const flagged = clubs.flatMap(({ statement, name }) => {
    const club = name.includes(' ') && splitPlace(name, nationNamed)?.[1];
    return club && !/^[A-Z. ]{1,4}$/.test(club) && clueOf(name) !== 'selection' ? { statement, club } : [];
  });
  const firstWords = new Set(flagged.map(({ club }) => club.split(' ', 1)[0]));
  const areFlags = firstWords.size > 1 && flagged.length > clubs.length / 2;
  for (const { statement, club } of flagged) {
    if (areFlags) statement.names[0] = club;
    else if (club.includes(' ')) statement.doubt ??= DOUBTS.whichName;
  }
}
