import { USERNAME_PATTERN } from '../accounts/username';

export type TextPart =
  { kind: 'plain' | 'link'; text: string } | { kind: 'mention'; text: string; username: string };

// An @ that follows a word or a slash belongs to an address, not to a mention.
const MENTION_START = String.raw`(?<![\p{L}\p{N}\p{M}_@/])@`;
const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}_]`;
// A name that goes on after a dot or a hyphen is a handle from elsewhere.
const MENTION = String.raw`${MENTION_START}${WORD_CHARACTER}+(?![.-]?${WORD_CHARACTER})`;
const EMOJI = String.raw`\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u200D\uFE0F\u20E3`;
const LINK_OR_MENTION = new RegExp(String.raw`https?://[^\s<>"${EMOJI}]+|${MENTION}`, 'giu');
const MENTION_AT_END = new RegExp(`${MENTION_START}(${WORD_CHARACTER}{1,30})$`, 'u');
const SENTENCE_MARKS = `.,;:!?'»”’…]}`;

/** Leaves out the punctuation that ends the sentence, and a bracket that the link did not open. */
function trimLink(match: string): string {
  let unopened = match.split(')').length - match.split('(').length;
  let end = match.length;
  for (; ; end--) {
    const last = match.charAt(end - 1);
    if (last === ')' && unopened > 0) unopened--;
    else if (!SENTENCE_MARKS.includes(last)) return match.slice(0, end);
  }
}

function partOf(match: string): TextPart | null {
  if (match.startsWith('@')) {
    const username = match.slice(1).toLowerCase();
    return USERNAME_PATTERN.test(username) ? { kind: 'mention', text: match, username } : null;
  }
  const text = trimLink(match);
  return /^https?:\/\/[\p{L}\p{N}]/iu.test(text) ? { kind: 'link', text } : null;
}

/** Cuts a text into plain runs, http(s) links and possible mentions. Joined, the parts are the text again. */
export function splitText(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const match of text.matchAll(LINK_OR_MENTION)) {
    const part = partOf(match[0]);
    if (!part) continue;
    parts.push({ kind: 'plain', text: text.slice(done, match.index) }, part);
    done = match.index + part.text.length;
  }
  parts.push({ kind: 'plain', text: text.slice(done) });
  return parts.filter((part) => part.text !== '');
}

export function usernamesIn(text: string): string[] {
  return [...new Set(splitText(text).flatMap((part) => (part.kind === 'mention' ? [part.username] : [])))];
}

/** What has been typed of a mention that ends at the caret, without its @. */
export function mentionBeingTyped(text: string, caret: number): string | null {
  return MENTION_AT_END.exec(text.slice(0, caret))?.[1] ?? null;
}

/** Puts the whole username in place of the mention at the caret. */
export function completeMention(
  text: string,
  caret: number,
  username: string,
): { text: string; caret: number } {
  const before = `${text.slice(0, text.lastIndexOf('@', caret - 1))}@${username} `;
  return { text: before + text.slice(caret).replace(/^\w* ?/, ''), caret: before.length };
}
