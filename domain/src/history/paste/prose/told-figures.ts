import type { Sport } from '../../../catalog/enums';
import type { Figure } from '../statement';
import { foldInPlace, matchesOf } from '../text';
import { metricNamed } from '../words/metric-words';

const WORD =
  '(?:partidos?(?: jugados)?|pj|gol(?:es)?(?: recibidos| encajados)?|tantos|titularidades|apps|appearances|games|matches|caps|goals?|jonrones|touchdowns|ppg|rpg|apg|(?:asistencias?|minutos|min|puntos|pts|rebotes|assists?|minutes|points|rebounds)(?: por partido| per game)?)';
const NUMBER = '\\d{1,4}(?:[.,]\\d{1,3})?';
const NO_YEAR = '(?!(?:19|20)\\d\\d(?! ?min))';
const TOLD = new RegExp(
  `(?<![\\p{L}\\d/.-])(?:${NO_YEAR}(${NUMBER}) ?(${WORD})(?![\\p{L}:])|(${WORD}):? ${NO_YEAR}(${NUMBER})(?![\\d/-]))`,
  'gu',
);
/** An encyclopedia's box ends each line with games and, in brackets, goals. */
const GAMES_AND_GOALS = /(?<= )(\d{1,3}|\?) \((-?\d{1,3}|\?)\)$/;

/** Enough for three in each entry of a full history. */
const FIGURES_MAX = 1500;

export type PlacedFigure = Figure & { at: number };

export function gamesAndGoals(games: string, goals: string, sport: Sport): Figure[] {
  return [figureOf('pj', games, sport), figureOf('goles', goals, sport)].flat();
}

function figureOf(label: string, text: string, sport: Sport): Figure[] {
  const column = metricNamed(label, sport);
  return column ? [{ text, ...column }] : [];
}

/** Finds "28 partidos" and "Goles: 7", and blanks them out so that no figure is taken for a season or a name. */
export function takeFigures(line: string, sport: Sport): { text: string; figures: PlacedFigure[] } {
  const figures: PlacedFigure[] = [];
  let [text, from] = ['', 0];
  const take = (at: number, length: number, found: Figure[]): void => {
    figures.push(...found.map((figure) => ({ at, ...figure })));
    text += line.slice(from, at) + '·'.repeat(length);
    from = at + length;
  };
  for (const match of matchesOf(TOLD, foldInPlace(line))) {
    if (figures.length >= FIGURES_MAX) break;
    take(
      match.index,
      match[0].length,
      figureOf(match[2] ?? match[3] ?? '', match[1] ?? match[4] ?? '', sport),
    );
  }
  const pair = GAMES_AND_GOALS.exec(line);
  if (pair && pair.index >= from)
    take(pair.index, pair[0].length, gamesAndGoals(pair[1] ?? '', pair[2] ?? '', sport));
  return { text: text + line.slice(from), figures };
}
