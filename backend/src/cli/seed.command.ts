import { Whole } from '@cantera/domain/input/fields';
import type { Command } from 'commander';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseInput } from '../common/parse-input';
import { Config } from '../config/config';
import { seedDemo } from '../seed/demo';
import { seed } from '../seed/seed';
import { serve } from './serve.command';
import { withServices } from './with-services';

class SeedOptions {
  @Whole({ min: 1, max: 1_500_000 }) profiles!: number;
}

async function seedDatabase(options: unknown): Promise<void> {
  const { profiles } = parseInput(SeedOptions, options);
  const password = await withServices((services) => seed(services, profiles));
  console.log(
    `Added ${profiles} invented accounts. Each signs in as USERNAME@example.com with the password ${password}`,
  );
}

async function serveDemo(): Promise<void> {
  const dataDir = mkdtempSync(join(tmpdir(), 'cantera-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  const config = new Config({ ...process.env, DATABASE_URL: undefined }, { dataDir, inMemory: true });
  await serve(config, async (app) => {
    const { emails, password } = await seedDemo(app);
    console.log(
      `Everyone in this demo is invented, and nothing is kept. Sign in with the password ${password} as:`,
    );
    for (const email of emails) console.log(`  ${email}`);
  });
}

export function addSeedCommands(program: Command): void {
  program
    .command('seed')
    .description('fill an empty database with invented data')
    .requiredOption('--profiles <count>', 'how many accounts')
    .action(seedDatabase);
  program.command('demo').description('serve invented data from memory').action(serveDemo);
}
