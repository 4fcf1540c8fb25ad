import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';

export const SIGNING_KEY = Symbol('signing key');

export const secretFile = (dataDir: string): string => join(dataDir, 'jwt-secret');

/** A key object, because the JWT library would parse a string secret again on every request. */
export function loadSigningKey({ jwtSecret, dataDir }: Config): KeyObject {
  if (jwtSecret) return createSecretKey(jwtSecret, 'utf8');
  const file = secretFile(dataDir);
  // A full disk or a crash can leave the file empty, and anyone could sign with an empty key.
  if (!statSync(file, { throwIfNoEntry: false })?.size)
    writeFileSync(file, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
  return createSecretKey(readFileSync(file));
}
