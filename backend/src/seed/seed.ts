import type { INestApplicationContext } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { User } from '../auth/entities/user.entity';
import { Passwords } from '../auth/passwords';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { OperatorError } from '../config/config';
import { bulkLoad } from './bulk-load';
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
  await bulkLoad(db, async () => {
    for (let count = 1; count <= profiles; count++) {
      population.addResident();
      if (count % ACCOUNTS_PER_BATCH === 0) await population.batch.flush(db);
    }
    addMore?.(population);
    await population.batch.flush(db);
  });
  return password;
}
