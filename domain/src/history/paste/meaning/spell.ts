import { DOUBTS } from '../doubts';
import type { Meaning, Section, Statement } from '../statement';
import { wordCount } from '../text';
import { clueOf, isTeamClue } from '../words/clues';
import { isPlace, nationNamed } from '../words/places';

/** The club among several texts: not a country or a league, and by preference one that sounds like a club. "(CA)" does not. */
function pickName({ names, bracketed, fields }: Statement): { name?: string; hasRival: boolean } {
  if (names.length < 2) return { name: names[0] ?? fields.wonWith, hasRival: false };
  const candidates = names.filter((name) => !nationNamed(name) && clueOf(name) !== 'league');
  const name = fields.kind
    ? names[0]
    : (candidates.find(
        (each) => clueOf(each) === 'club' && wordCount(each) > Number(bracketed.includes(each)),
      ) ??
      candidates[0] ??
      names[0]);
  const rivals = candidates.filter(
    (other) => other !== name && !bracketed.includes(other) && !isPlace(other),
  );
  return { name, hasRival: rivals.length > 0 && !isTeamClue(clueOf(name)) };
}

export function spellOf(statement: Statement, section: Section): Meaning {
  const { names, fields, notes, words } = statement;
  const { name, hasRival } = pickName(statement);
  const leftOver = [...names, words.result, fields.wonWith].filter((text) => text !== name);
  return {
    kind: 'club',
    name,
    spellType: fields.spellType ?? (clueOf(name) === 'selection' ? 'selection' : section.spellType),
    role: fields.role ?? (words.role && !/coach|entrenador/i.test(words.role) ? undefined : section.role),
    categoryCode: fields.categoryCode,
    notes: [words.role ? undefined : section.job, ...notes, ...leftOver],
    doubt: hasRival ? DOUBTS.whichName : undefined,
  };
}
