import { PAGE_SIZE, type Page } from '@cantera/domain/common/replies';
import { setImmediate } from 'node:timers/promises';
import { toPage } from './paging';

/** Asked for beyond what the page needs, since `load` may drop a few. */
const SPARE = 1;
const LARGEST_BATCH = 1000;

export interface Candidate {
  id: string;
}

/** Gives the next candidates in order: at least `count`, unless they are the last. */
export type NextCandidates<Found> = (count: number) => Promise<Found[]>;

/** Reads whole rows by id, and leaves out those that fail a test too dear for an index walk. */
export type LoadItems<Item> = (ids: string[]) => Promise<Map<string, Item>>;

/** Fills a page in two steps: a narrow index proposes ids in order, and `load` has the last word on each. */
export async function fillPage<Found extends Candidate, Item>(
  next: NextCandidates<Found>,
  load: LoadItems<Item>,
  cursorOf: (last: Found) => string,
): Promise<Page<{ candidate: Found; item: Item }>> {
  const kept: { candidate: Found; item: Item }[] = [];
  let tried = 0;
  while (kept.length <= PAGE_SIZE) {
    const triesPerItem = (tried + 1) / (kept.length + 1);
    const count = Math.min(LARGEST_BATCH, Math.ceil((PAGE_SIZE + 1 + SPARE - kept.length) * triesPerItem));
    const candidates = await next(count);
    if (candidates.length === 0) break;
    const items = await load(candidates.map(({ id }) => id));
    for (const candidate of candidates) {
      const item = items.get(candidate.id);
      if (item) kept.push({ candidate, item });
    }
    if (candidates.length < count) break;
    tried += candidates.length;
    if (count === LARGEST_BATCH) await setImmediate();
  }
  return toPage(kept, ({ candidate }) => cursorOf(candidate));
}
