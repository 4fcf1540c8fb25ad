import 'reflect-metadata';
import { Command } from 'commander';
import { Problem } from '../common/problem';
import { OperatorError } from '../config/config';
import { addAccountCommands } from './accounts.command';
import { addBackupCommands } from './backup.command';
import { addSeedCommands } from './seed.command';
import { addServeCommand } from './serve.command';

const program = new Command('cantera').description(
  'Runs and looks after a Cantera server. Settings come from the environment.',
);
for (const add of [addServeCommand, addAccountCommands, addSeedCommands, addBackupCommands]) add(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError || error instanceof Problem ? error.message : error);
  process.exit(1);
});
