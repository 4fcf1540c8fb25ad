import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server that TEST_DATABASE_URL names, or nothing if it is unset. */
export async function createTestDatabase() {
  if (!POSTGRES_URL) return undefined;
  const name = `cantera_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href, JWT_SECRET: randomUUID() },
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
