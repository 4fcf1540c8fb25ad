import type { Command } from 'commander';
import { IndexBuilder } from '../search/index-builder';
import { withServices } from './with-services';

async function reindex(): Promise<void> {
  await withServices((services) =>
    services.get(IndexBuilder).reindex((done, total) => console.log(`Indexed ${done} of ${total} accounts`)),
  );
  console.log('The search index is rebuilt.');
}

export function addReindexCommand(program: Command): void {
  program
    .command('reindex')
    .description('rebuild the search index; the server can keep running')
    .action(reindex);
}
