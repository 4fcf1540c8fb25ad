import { DOUBTS } from './doubts';
import { soleStatement, together, type Line, type Statement } from './statement';
import { wordCount } from './text';
import { clueOf, isTeamClue } from './words/clues';
import { isAddress } from './words/places';

/** What a line gives of an entry. A `detail` is a role, a category or a school. */
type Slot = 'name' | 'season' | 'detail';

interface Part {
  line: Line;
  statement: Statement;
  slots: Slot[];
}

type Block = Part[];

const DESCRIPTION_WORDS = 8;
const LONGEST_NAME_WORDS = 12;

const has = (block: Block, slot: Slot): boolean => block.some(({ slots }) => slots.includes(slot));
const isWhole = (block: Block): boolean => has(block, 'name') && has(block, 'season');
const nameIn = (block: Block): Part | undefined => block.find(({ slots }) => slots.includes('name'));
const isVouched = (block: Block): boolean => clueOf(nameIn(block)?.statement.names[0]) !== undefined;

function partOf(line: Line, studies: boolean): Part | undefined {
  const statement = soleStatement(line);
  if (!statement || line.table || statement.fields.name !== undefined || statement.doubt?.needsMending)
    return undefined;
  const { names, seasons, words, notes, figures, fields } = statement;
  const isSchool = studies && names.length > 0 && /^(?:school|selection)$/.test(clueOf(names[0]) ?? '');
  const isLeagueWon = line.section.kind === 'trophy' && Boolean(words.category);
  const hasName = (names.length > 0 && !isSchool) || isLeagueWon;
  const slots: Slot[] = [];
  if (hasName) slots.push('name');
  if (seasons.length > 0) slots.push('season');
  const hasDetail = isSchool || notes.length + figures.length + Object.keys(fields).length > 0;
  if (words.role || (!hasName && hasDetail && seasons.length === 0)) slots.push('detail');
  return { line, statement, slots };
}

/** A sentence about the job, its address, or only how long it lasted. */
function isAside({ statement: { names, seasons }, slots, line }: Part): boolean {
  if (seasons.length > 0) return false;
  if (wordCount(names[0] ?? '') > LONGEST_NAME_WORDS) return true;
  if (
    slots.length === 0 ||
    (line.section.kind !== 'trophy' &&
      wordCount(line.text) >= DESCRIPTION_WORDS + 2 * Math.max(0, names.length - 1) &&
      !clueOf(names[0]))
  )
    return true;
  return isAddress(names) && !clueOf(names[0]);
}

/** A block ends where a line gives something that it already has. */
function gather(parts: Part[]): Block[] {
  const blocks: Block[] = [];
  const leader = parts.find(({ slots }) => slots.includes('name') !== slots.includes('season'));
  const leading: Slot = leader?.slots.includes('name') ? 'name' : 'season';
  for (const part of parts) {
    const block = blocks.at(-1);
    // Names come before their seasons in every block of a run, or in none.
    const breaksOrder =
      block && part.slots.includes(leading) && has(block, leading === 'name' ? 'season' : 'name');
    const isExtra = part.slots.join() === 'detail' && !part.statement.words.role;
    const isFree = block && !breaksOrder && (isExtra || !part.slots.some((slot) => has(block, slot)));
    if (isFree) block.push(part);
    else blocks.push([part]);
  }
  return blocks;
}

const scoreOf = (blocks: Block[]): number =>
  blocks.reduce((score, block) => score + (isWhole(block) ? 2 + Number(isVouched(block)) : 0) - 0.1, 0);

/** Empty lines part the blocks if they leave each whole. Otherwise, the better of reading down and reading up. */
function blocksOf(parts: Part[]): Block[] {
  const paragraphs: Part[][] = [];
  for (const part of parts) {
    if (part.line.afterGap || paragraphs.length === 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(part);
  }
  const upwards = gather(parts.toReversed())
    .map((block) => block.toReversed())
    .toReversed();
  const readings = [paragraphs.flatMap(gather), gather(parts), upwards];
  return readings.reduce((best, blocks) => (scoreOf(blocks) > scoreOf(best) ? blocks : best));
}

/** The entry shows on the line of its name. */
function join(block: Block): Statement | undefined {
  const main = nameIn(block) ?? block.find(({ slots }) => slots.includes('season')) ?? block[0];
  if (!main) return undefined;
  const others = block.filter((part) => part !== main);
  const statement = others.reduce((whole, part) => together(whole, part.statement), main.statement);
  for (const { line } of others) line.says = 'joined';
  main.line.says = [statement];
  return statement;
}

function joinRun(run: Part[]): void {
  if (run.every((part) => isWhole([part]))) return;
  const isDated = run.some(({ slots }) => slots.includes('season'));
  const parts = run.filter((part) => {
    const isLeftOut = (isDated || wordCount(part.line.text) >= DESCRIPTION_WORDS) && isAside(part);
    if (isLeftOut) part.line.says = 'remark';
    return !isLeftOut;
  });
  const blocks = isDated ? blocksOf(parts) : [];
  let subject: Statement | undefined;
  blocks.forEach((block, index) => {
    const isSpread = !block.some(({ slots }) => slots.includes('name') && slots.includes('season'));
    const statement = join(block);
    if (!statement) return;
    if (!has(block, 'name') && has(block, 'season') && subject) {
      // One club above several jobs, or above a line for each season.
      if (!statement.words.role && !statement.words.category) statement.doubt ??= DOUBTS.nameFromAbove;
      statement.notes.unshift(...statement.names);
      statement.names = subject.names.slice(0, 1);
      return;
    }
    const leadsItsBlock = block[0] === nameIn(block) && isSpread;
    subject = isWhole(block) && leadsItsBlock ? statement : undefined;
    // With a name left over beside it, this one may be a town, a job or the owner's own.
    const rivals = [blocks[index - 1], blocks[index + 1]].filter(
      (other) => other && has(other, 'name') && !isWhole(other),
    );
    const losesToRival = rivals.some(
      (other) => other && isTeamClue(clueOf(nameIn(other)?.statement.names[0])),
    );
    if (isWhole(block) && !isVouched(block) && (isSpread ? rivals.length > 0 : losesToRival))
      statement.doubt ??= DOUBTS.whichName;
  });
}

/** A CV spreads an entry over lines: a role, a club and dates, in any order. Joins the lines of each. */
export function joinBlocks(lines: Line[]): void {
  let run: Part[] = [];
  let studies = false;
  for (const line of [...lines, undefined]) {
    if (line?.says === 'remark') continue;
    const clue = clueOf(soleStatement(line)?.names[0]);
    if (clue !== 'school' && (clue || typeof line?.says === 'string')) studies = clue === 'qualification';
    const part = line && partOf(line, studies || line.section.kind === 'qualification');
    if (part) run.push(part);
    else if (run.length > 0) {
      joinRun(run);
      run = [];
    }
  }
}
