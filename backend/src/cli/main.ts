import 'reflect-metadata';
import { Command } from 'commander';
import { Problem } from '../common/problem';
import { isDiskFull } from '../common/to-problem';
import { OperatorError } from '../config/config';
import { addAccountCommands } from './accounts.command';
import { addBackupCommands } from './backup.command';
import { addReindexCommand } from './reindex.command';
import { addSeedCommands } from './seed.command';
import { addServeCommand } from './serve.command';

const program = new Command('cantera').description(
  'Runs and looks after a Cantera server. Settings come from the environment.',
);
for (const add of [
  addServeCommand,
  addAccountCommands,
  addSeedCommands,
  addBackupCommands,
  addReindexCommand,
])
  add(program);

/** A fault that the operator can mend gets one line, and any other its stack trace. */
function describe(error: unknown): unknown {
  if (isDiskFull(error)) return 'The disk is full. Free some space, and run the command again.';
  return error instanceof OperatorError || error instanceof Problem ? error.message : error;
}

program.parseAsync().catch((error: unknown) => {
  console.error(describe(error));
  process.exit(1);
});
