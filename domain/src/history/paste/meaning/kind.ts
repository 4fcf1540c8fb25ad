import type { EntryKind } from '../../enums';
import { readSeasons } from '../../season-reader';
import { DOUBTS } from '../doubts';
import type { Section, Setting, Statement } from '../statement';
import { isLeague } from '../words/catalog-words';
import { clueOf, isPrizeClue, isTeamClue, type Clue } from '../words/clues';
import { splitClub, splitResult } from './trophy-name';

export interface Verdict {
  kind: EntryKind;
  isSure: boolean;
}

const sure = (kind: EntryKind, isSure = true): Verdict => ({ kind, isSure });
const guess = (kind: EntryKind): Verdict => ({ kind, isSure: false });

/** Whether it lasts several seasons, which no trophy does. Any late date will do for today. */
export function lasts({ seasons }: Statement): boolean {
  return seasons.some((typed) => {
    const reading = readSeasons(typed, '2999-01-01');
    return !reading.fault && (reading.current || reading.endSeason !== null);
  });
}

const namesPrize = (clue: Clue | undefined): boolean => clue === 'trophy' || clue === 'individual';
const saysWon = ({ words, count }: Statement): boolean => Boolean(words.result ?? count);

function underQualifications(statement: Statement, clue: Clue | undefined): Verdict {
  if (namesPrize(clue)) return guess('trophy');
  // "Formación" also heads the clubs that someone came up through.
  if (isTeamClue(clue) || statement.words.category) return guess('club');
  return sure('qualification', statement.names.some(clueOf) || !lasts(statement));
}

function underHonours(statement: Statement, clue: Clue | undefined): Verdict {
  if (saysWon(statement) || isLeague(statement.fields.categoryCode) || statement.names.length > 1)
    return sure('trophy');
  return isTeamClue(clue) || (!clue && lasts(statement)) ? guess('club') : sure('trophy');
}

/** A league's name may be what was won, a club's category, or a club: Liga de Quito. */
function namedAsLeague(statement: Statement, section: Section): Verdict {
  if (saysWon(statement)) return sure('trophy');
  if (statement.names.length > 1 || lasts(statement)) return guess('club');
  return sure('trophy', section.kind !== 'club');
}

/** A name that says nothing of itself is a club, unless something around it suggests otherwise. */
function withNoClue(statement: Statement, { line, unsure }: Setting): Verdict {
  const { names, words, fields, count = 0, seasons, doubt } = statement;
  if (saysWon(statement)) return sure('trophy', names.length === 0 || count > 1);
  const isLeagueAlone = names.length === 0 && isLeague(fields.categoryCode) && !words.role;
  const isWonWithClub = names.length > 0 && clueOf(fields.wonWith) === 'club';
  if (isLeagueAlone || isWonWithClub) return guess('trophy');
  const listsEditions = seasons.length > 1 && !line.section.kind && doubt !== DOUBTS.listOrRange;
  return sure('club', !(listsEditions || unsure) || lasts(statement));
}

/** Weighs the name, its marks and its section. Where they disagree, the verdict is not sure. */
export function kindOf(statement: Statement, setting: Setting): Verdict {
  const { names, fields } = statement;
  const { section } = setting.line;
  const lead = splitClub(names[0] ?? '').name;
  const clue = clueOf(lead);
  if (fields.kind && fields.kind !== 'stats')
    return sure(fields.kind, fields.kind !== 'club' || !isPrizeClue(clue));
  if (setting.owner.accountType === 'club' || splitResult(lead).result) return sure('trophy');
  // In a table of clubs, "Olmo All Stars" may be one too.
  const isListedAsClub = section.kind === 'club' && setting.line.text.includes('\t') && !saysWon(statement);
  if (clue === 'qualification') return sure('qualification', !isListedAsClub);
  if (section.kind === 'qualification') return underQualifications(statement, clue);
  if (section.kind === 'trophy') return underHonours(statement, clue);
  if (isTeamClue(clue)) return sure('club', !names.slice(1).map(clueOf).some(namesPrize) || lasts(statement));
  if (namesPrize(clue)) return sure('trophy', !isListedAsClub);
  return clue === 'league' ? namedAsLeague(statement, section) : withNoClue(statement, setting);
}
