import { PAGE_SIZE, type Page } from '@cantera/domain/common/replies';
import { toPage } from './paging';

/** A page, the row that tells whether another follows, and a few spare for those that `load` drops. */
const FIRST_BATCH = PAGE_SIZE + 4;
const LARGEST_BATCH = 1536;

export interface Candidate {
  id: string;
}

/** Gives the next candidates in order: `count` of them, or fewer at the end. */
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
  for (let count = FIRST_BATCH; kept.length <= PAGE_SIZE; count = Math.min(count * 4, LARGEST_BATCH)) {
    const candidates = await next(count);
    if (candidates.length === 0) break;
    const items = await load(candidates.map(({ id }) => id));
    for (const candidate of candidates) {
      const item = items.get(candidate.id);
      if (item) kept.push({ candidate, item });
    }
    if (candidates.length < count) break;
  }
  return toPage(kept, ({ candidate }) => cursorOf(candidate));
}
