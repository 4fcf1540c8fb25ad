import type { INestApplicationContext } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { User } from '../profiles/entities/user.entity';
import { Passwords } from '../auth/passwords';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OperatorError } from '../config/config';
import { bulkLoad } from '../common/database/bulk-load';
import { IndexBuilder } from '../search/index-builder';
import { Population } from './population';

const ACCOUNTS_PER_BATCH = 2000;

/** Fills an empty database. Gives the password, made for this run, that all the accounts share. */
export async function seed(
  services: INestApplicationContext,
  profiles: number,
  addMore?: (population: Population) => void,
): Promise<string> {
  const db = services.get(Database);
  if (await db.orm.exists(User))
    throw new OperatorError('The database already has accounts. Seed only an empty one.');
  const password = randomBytes(6).toString('hex');
  const population = new Population(await services.get(Passwords).hash(password), services.get(Clock).now());
  const invent = async (count: number): Promise<void> => {
    for (let made = 0; made < count; made++) {
      population.addResident();
      await setImmediate();
    }
  };
  await bulkLoad(db, async () => {
    // One batch is invented while PostgreSQL stores the one before.
    for (let left = profiles; left > 0; left -= ACCOUNTS_PER_BATCH)
      await Promise.all([population.batch.flush(db), invent(Math.min(left, ACCOUNTS_PER_BATCH))]);
    addMore?.(population);
    await population.batch.flush(db);
  });
  await services.get(IndexBuilder).rebuild(() => undefined);
  return password;
}
