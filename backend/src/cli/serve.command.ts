import type { INestApplication } from '@nestjs/common';
import type { Command } from 'commander';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Config } from '../config/config';
import { startServer } from '../server';

export async function serve(config: Config): Promise<INestApplication> {
  const app = (await startServer(config)).enableShutdownHooks();
  const { port } = (app.getHttpServer() as Server).address() as AddressInfo;
  console.log(`Cantera is running at http://${config.host ?? 'localhost'}:${port}`);
  return app;
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the web app')
    .action(async () => void (await serve(new Config(process.env))));
}
