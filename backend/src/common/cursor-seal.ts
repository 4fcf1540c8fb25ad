import { Inject, Injectable } from '@nestjs/common';
import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { SIGNING_KEY } from '../config/signing-key';
import { badCursor } from './paging';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = { authTagLength: 16 };

/**
 * Encrypts a cursor that holds something private, such as an exact distance to a person.
 * It opens only under the `scope` that it was sealed with, so it cannot be tried against another list.
 */
@Injectable()
export class CursorSeal {
  private readonly key: KeyObject;

  constructor(@Inject(SIGNING_KEY) signingKey: KeyObject) {
    this.key = createSecretKey(Buffer.from(hkdfSync('sha256', signingKey, '', 'cursors', 32)));
  }

  seal(scope: string, place: unknown): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce, TAG).setAAD(Buffer.from(scope));
    const sealed = [cipher.update(JSON.stringify(place)), cipher.final()];
    return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64url');
  }

  open<Place>(scope: string, cursor: string): Place {
    const bytes = Buffer.from(cursor, 'base64url');
    try {
      const decipher = createDecipheriv(CIPHER, this.key, bytes.subarray(0, NONCE_BYTES), TAG)
        .setAAD(Buffer.from(scope))
        .setAuthTag(bytes.subarray(-TAG.authTagLength));
      const text = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG.authTagLength)), decipher.final()];
      return JSON.parse(Buffer.concat(text).toString()) as Place;
    } catch {
      throw badCursor();
    }
  }
}
