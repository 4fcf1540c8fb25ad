import { DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';
import type { Command } from 'commander';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Config, OperatorError } from '../config/config';
import { sqliteFile } from '../common/database/data-source';
import { secretFile } from '../config/signing-key';
import { mediaFolder, servedNames, type StoredUpload } from '../media/media-files';

const TRIES = 3;

function withSqlite<Result>(file: string, work: (sqlite: DatabaseSyncInstance) => Result): Result {
  const sqlite = new DatabaseSync(file, { readOnly: true, timeout: 5000 });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

function mediaNamedIn(snapshot: string): string[] {
  return withSqlite(
    snapshot,
    (sqlite) => sqlite.prepare('SELECT * FROM uploads WHERE ready').all() as StoredUpload[],
  ).flatMap(servedNames);
}

/** Copies the database, then the media that the copy names. Gives the files that had been deleted in between. */
async function copyOnce(dataDir: string, target: string, snapshot: string): Promise<string[]> {
  await rm(snapshot, { force: true });
  withSqlite(sqliteFile(dataDir), (sqlite) => sqlite.prepare('VACUUM INTO ?').run(snapshot));
  const missing: string[] = [];
  for (const name of mediaNamedIn(snapshot)) {
    const copy = join(mediaFolder(target), name);
    if (existsSync(copy)) continue;
    await copyFile(join(mediaFolder(dataDir), name), copy).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(name);
    });
  }
  return missing;
}

/** Gives the media files that the install lacks. */
async function copyInstall(dataDir: string, target: string): Promise<string[]> {
  await mkdir(mediaFolder(target), { mode: 0o700 });

  // The database gets its real name last, so that a backup cut short cannot pass for a whole one.
  const snapshot = `${sqliteFile(target)}.partial`;
  let missing = await copyOnce(dataDir, target, snapshot);
  for (let tries = 1; missing.length > 0 && tries < TRIES; tries++)
    missing = await copyOnce(dataDir, target, snapshot);
  if (existsSync(secretFile(dataDir))) await copyFile(secretFile(dataDir), secretFile(target));
  await rename(snapshot, sqliteFile(target));

  return missing;
}

async function backUp(target: string): Promise<void> {
  const { dataDir, databaseUrl } = new Config(process.env);
  if (databaseUrl)
    throw new OperatorError(
      'This install is on PostgreSQL. Back it up with pg_dump, and copy the media folder.',
    );
  if (!existsSync(sqliteFile(dataDir)))
    throw new OperatorError(`There is no database in DATA_DIR ${dataDir}.`);
  await mkdir(target, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new OperatorError(`Cannot make ${target}: ${error.message}`, { cause: error });
  });
  if ((await readdir(target)).length > 0) throw new OperatorError(`${target} is not empty.`);

  const missing = await copyInstall(dataDir, target).catch(async (error: unknown) => {
    // The folder was empty, and what is in it now would bar the next try.
    for (const name of await readdir(target)) await rm(join(target, name), { recursive: true });
    throw error;
  });
  if (missing.length > 0)
    throw new OperatorError(`Backed up to ${target}, but the media folder lacks: ${missing.join(', ')}`);
  console.log(
    `Backed up to ${target}. To restore it, start the server with DATA_DIR set to a copy of that folder.`,
  );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .argument('<dir>', 'a new or empty folder')
    .description('copy a SQLite install and its media, even while it runs')
    .action(backUp);
}
