import { Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import bcrypt from 'bcrypt';
import { createHash } from 'node:crypto';
import { Config } from '../config/config';

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
const digest = (password: string): string =>
  createHash('sha256').update(password.normalize('NFKC')).digest('base64');

@Injectable()
export class Passwords {
  /** Hashing shares Node's four threads with every file read, so a rush of sign-ins must leave some free. */
  private readonly turns = new Semaphore(2);

  constructor(private readonly config: Config) {}

  hash(password: string): Promise<string> {
    return this.turns.runExclusive(() => bcrypt.hash(digest(password), this.config.bcryptRounds));
  }

  /** Takes as long without a hash as with one, so that timing does not tell which e-mails have accounts. */
  async matches(password: string, hash: string | undefined): Promise<boolean> {
    if (hash) return this.turns.runExclusive(() => bcrypt.compare(digest(password), hash));
    await this.hash(password);
    return false;
  }
}
