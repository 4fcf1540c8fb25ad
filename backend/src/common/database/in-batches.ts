import { inTurns } from '../in-turns';
import type { Database } from './database';

/**
 * Repeats a transaction over a few hundred rows while it says that more are left. Call it outside a transaction.
 * All such batches take turns, on every server: each locks many rows in no set order, so two could deadlock.
 */
export function inBatches(db: Database, batch: () => Promise<boolean>): Promise<void> {
  return inTurns(() =>
    db.transaction(async () => {
      await db.takeTurn('batches');
      return batch();
    }),
  );
}
