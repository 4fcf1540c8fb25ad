import { NewAccountInput, NewPassword } from '@cantera/domain/accounts/inputs';
import { Email } from '@cantera/domain/input/fields';
import type { Command } from 'commander';
import { createInterface } from 'node:readline';
import { AccountsService } from '../auth/accounts.service';
import { parseInput } from '../common/parse-input';
import { OperatorError } from '../config/config';
import { withServices } from './with-services';

class PasswordReset {
  @Email() email!: string;
  @NewPassword() password!: string;
}

/** The first line of standard input. A terminal gets a prompt, and does not show what is typed. */
async function readPassword(): Promise<string> {
  const { isTTY = false } = process.stdin;
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) console.error('Type the password, then Enter:');
  for await (const line of lines) {
    lines.close();
    return line;
  }
  throw new OperatorError('No password was given. Send it on standard input.');
}

async function addModerator(email: string, username: string): Promise<void> {
  const input = parseInput(NewAccountInput, { email, username, password: await readPassword() });
  await withServices(async (services) => {
    // Every profile has a country and a sport, but no one sees a moderator's.
    await services
      .get(AccountsService)
      .create({ ...input, accountType: 'moderator', country: 'ES', sport: 'football' });
  });
  console.log(`Added the moderator ${input.username}, who signs in as ${input.email}.`);
}

async function resetPassword(email: string): Promise<void> {
  const input = parseInput(PasswordReset, { email, password: await readPassword() });
  await withServices(async (services) => {
    if (!(await services.get(AccountsService).resetPassword(input)))
      throw new OperatorError(`There is no account with the e-mail ${input.email}.`);
  });
  console.log(`Changed the password of ${input.email}, and ended its sessions.`);
}

export function addAccountCommands(program: Command): void {
  program
    .command('moderator')
    .description('manage staff accounts')
    .command('add <email> <username>')
    .description('make a moderator, reading the password from standard input')
    .action(addModerator);
  program
    .command('password')
    .description('manage passwords')
    .command('reset <email>')
    .description("set an account's password from standard input, and end its sessions")
    .action(resetPassword);
}
