import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const CANTERA = join(__dirname, '../../bin/cantera.js');

function launch(args: string[], env: NodeJS.ProcessEnv, program = CANTERA) {
  // None of the caller's own settings may reach a test's server.
  const child = spawn(process.execPath, [program, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', HOST: '127.0.0.1', ...env },
  });
  const log = { text: '' };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log.text += chunk));
  const exit = once(child, 'close').then(([code]) => code as number | null);
  return { child, log, exit };
}

/** Runs the built `cantera` command to its end. */
export async function runCantera(args: string[], env: NodeJS.ProcessEnv, input = '') {
  const { child, log, exit } = launch(args, env);
  child.stdin.end(input);
  return { code: await exit, output: log.text };
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  log: { text: string };
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the built server, or another install's `program`, in a process of its own, and waits until it listens. */
export function spawnServer(
  env: NodeJS.ProcessEnv,
  command = 'serve',
  program?: string,
): Promise<ServerProcess> {
  const { child, log, exit } = launch([command], env, program);
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exit;
  };
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const url = /running at (http\S+)\n/.exec(log.text)?.[1];
      if (url) resolve({ url, child, log, stop });
    });
    void exit.then(() => reject(new Error(log.text)));
  });
}
