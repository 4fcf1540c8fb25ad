import { fold } from '../../common/words';
import { DASHES } from '../season-reader';

const FOLDABLE = /[\u00aa\u00b0\u00ba\u00c0-\u024f]/g;
const foldedLetters = new Map([['°', 'o']]);

function foldLetter(letter: string): string {
  let folded = foldedLetters.get(letter);
  if (folded === undefined) {
    folded = fold(letter).length === 1 ? fold(letter) : letter;
    foldedLetters.set(letter, folded);
  }
  return folded;
}

/** No term of any vocabulary is longer, so longer text costs nothing to look up. */
const TERM_MAX = 160;
const REMEMBERED_MAX = 8192;
const forgetters: (() => void)[] = [];

/** No text outlives its paste: a short piece can hold the whole of it in memory. */
export const forgetTexts = (): void => forgetters.forEach((forget) => forget());

/** For an answer that later steps ask for again. */
export function remembering<Answer>(work: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  forgetters.push(() => answers.clear());
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined || answers.has(text)) return known as Answer;
    const answer = work(text);
    if (answers.size >= REMEMBERED_MAX) answers.clear();
    if (text.length <= 2 * TERM_MAX) answers.set(text, answer);
    return answer;
  };
}

/** For a change that leaves '' as it is, and that one vocabulary after another asks for. */
export function rememberingLast(work: (text: string) => string): (text: string) => string {
  let [asked, answer] = ['', ''];
  forgetters.push(() => (asked = answer = ''));
  return (text) => {
    if (text !== asked) {
      answer = work(text);
      asked = text;
    }
    return answer;
  };
}

const BEYOND_ASCII = /[^\0-\x7f]/;

/** Folds without moving any character, so that a match in the result can be cut out of the original. */
export const foldInPlace = rememberingLast((text) =>
  (BEYOND_ASCII.test(text) ? text.replace(DASHES, '-').replace(FOLDABLE, foldLetter) : text).toLowerCase(),
);

const ALREADY_KEY = /^[a-z\d]+(?: [a-z\d]+)*$/;

/** Folded words with single spaces, for looking a text up in a vocabulary. */
export const termKey = rememberingLast((text) => {
  const folded = foldInPlace(text.slice(0, TERM_MAX));
  return ALREADY_KEY.test(folded) ? folded : folded.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
});

/** As `matchAll`, which copies its pattern for every text: too slow for the long ones here. */
export function* matchesOf(pattern: RegExp, text: string): Generator<RegExpExecArray> {
  for (let from = 0; ;) {
    pattern.lastIndex = from;
    const match = pattern.exec(text);
    if (!match) return;
    from = pattern.lastIndex;
    yield match;
  }
}

/** Makes a look-up from patterns over `termKey` text, each of which must match all of it. The first one wins. */
export function lookUp<Meaning extends string>(
  patterns: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const meanings = Object.keys(patterns) as Meaning[];
  const groups = meanings.map((meaning) => `(${patterns[meaning]})`);
  const rule = new RegExp(`^(?:${groups.join('|')})$`);
  return (text) => {
    const match = rule.exec(termKey(text));
    return match ? meanings[match.indexOf(match[0], 1) - 1] : undefined;
  };
}

/** The text without the match of a pattern over its folded form, or undefined if there is none. */
export function without(text: string, pattern: RegExp): string | undefined {
  const match = pattern.exec(foldInPlace(text));
  return match ? text.slice(0, match.index) + text.slice(match.index + match[0].length) : undefined;
}

const FOOTNOTE =
  /\[(?:(?:not[ae]|nb|n\.?) ?)?(?:\d{1,3}|[a-z]|editar|edit|cita requerida|citation needed)\]/gi;
const DECORATION =
  /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\p{Co}\p{Cs}*†‡_~\0]|\ufe0f|\u20e3/gu;
const NOT_PLAIN = /[^ -)+-Za-z\u00bf-\u017f–·]| {2}/;

/** Without footnotes, emoji, WhatsApp's bold marks, invisible characters and odd spaces. */
export function plain(text: string): string {
  if (!NOT_PLAIN.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(FOOTNOTE, '')
    .replace(DECORATION, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

const CHAT_STAMP =
  /^\u200e?\[?(?=[\d/.]{3,10},? \d\d?:\d\d|\d\d?:\d\d[^\]]{0,20}\])[\d/.:,\s]{8,24}(?:[ap]\.?\s?m\.?[\d/,\s]{0,12})?(?:\]|-)\s[^:]{1,40}:\s/i;

/** Takes off the date and sender that WhatsApp puts before a copied message. */
export const withoutChatStamp = (line: string): string => line.replace(CHAT_STAMP, '');

// "1. FC Köln" and "2. Bundesliga" are names, not items of a list.
const BULLET =
  /^(?![-–]\d{4}$)(?:[-–—•·●○◦▪■□►▸➢➤✓>#+]+ ?|\d{1,3}(?:\.-|[.)]) (?!F[CS]|Bundes|Liga:)|[a-z]\) |o (?=[A-Z\d]))/;

export const withoutBullet = (line: string): string => line.replace(BULLET, '');

export const hasContent = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

export function wordCount(text: string): number {
  const key = termKey(text);
  let count = 1;
  for (let at = key.indexOf(' '); at >= 0; at = key.indexOf(' ', at + 1)) count++;
  return count;
}

/** At most `max` characters, and never half of one. */
export function clip(text: string, max: number): string {
  if (text.length <= max) return text;
  let end = 0;
  for (let count = 0; count < max && end < text.length; count++)
    end += (text.codePointAt(end) ?? 0) > 0xffff ? 2 : 1;
  return text.slice(0, end);
}
