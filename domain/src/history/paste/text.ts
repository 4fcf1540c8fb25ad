import { fold } from '../../common/words';
import { DASHES } from '../season-reader';

/** Folded words with single spaces, for looking a cell up in a vocabulary. */
export const termKey = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Folds without moving any character, so that a match in the result can be cut out of the original. */
export function foldInPlace(text: string): string {
  return text.replace(DASHES, '-').replace(/[A-Z\u00c0-\u024f]/g, (letter) => {
    const folded = fold(letter);
    return folded.length === 1 ? folded : letter;
  });
}

const FOOTNOTE = /\[(?:(?:not[ae]|n\.?) ?)?(?:\d{1,3}|[a-z]|editar|edit|cita requerida|citation needed)\]/gi;
const DECORATION =
  /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\p{Co}*†_~]|\ufe0f|\u20e3/gu;

/** Without footnotes, emoji, WhatsApp's bold marks, invisible characters and odd spaces. */
export function plain(text: string): string {
  return text
    .normalize('NFC')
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

const BULLET = /^(?:[-–—•·●○◦▪■□►▸➢➤✓>#+→]+ ?|\d{1,3}(?:\.-|[.)]) (?!FC\b)|[a-z]\) |o (?=[A-Z\d]))/;

export const withoutBullet = (line: string): string => line.replace(BULLET, '');

export const hasContent = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** Games, goals and other figures, which sit beside a career and are not part of it. */
export const FIGURE_WORDS =
  'partidos?|gol(?:es)?|pj|apps|games|goals?|matches|veces|times|titulos|titles|puntos|points';
const FIGURE = new RegExp(`^(?:x?\\d[\\d ]*x?(?: ?(?:${FIGURE_WORDS}))?|n a|n d)?$`);

export const isFigure = (text: string): boolean => FIGURE.test(termKey(text));
