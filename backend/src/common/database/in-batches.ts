import { setImmediate } from 'node:timers/promises';
import { inTurns } from '../in-turns';
import type { Database } from './database';

/**
 * Repeats a transaction over a few hundred rows while it says that more are left. Call it outside a transaction.
 * All such batches take turns, on every server: each locks many rows in no set order, so two could deadlock.
 */
export async function inBatches(db: Database, batch: () => Promise<boolean>): Promise<void> {
  // Callers run many of these in a row, and most end after one batch.
  await setImmediate();
  await inTurns(() =>
    db.transaction(async () => {
      await db.takeTurn('batches');
      return batch();
    }),
  );
}
