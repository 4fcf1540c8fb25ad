import { Inject, Injectable } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { createHmac, createSecretKey, hkdfSync, timingSafeEqual, type KeyObject } from 'node:crypto';
import { mediaUrl, thumbnailUrl } from '../common/media-urls';
import { SIGNING_KEY } from '../config/signing-key';

/** An address stays the same for one step, so that devices can cache it, and works until the end of the next. */
const STEP_MS = 12 * millisecondsInHour;

const stepOf = (now: number): number => Math.floor(now / STEP_MS);

/** A video element sends no token, so a video's address carries a pass, which lapses within a day. */
@Injectable()
export class VideoAddresses {
  private readonly key: KeyObject;

  constructor(@Inject(SIGNING_KEY) signingKey: KeyObject) {
    this.key = createSecretKey(Buffer.from(hkdfSync('sha256', signingKey, '', 'videos', 32)));
  }

  of(videoKey: string, now: number): { videoUrl: string; posterUrl: string } {
    const query = `?pass=${this.passFor(videoKey, stepOf(now))}`;
    return { videoUrl: mediaUrl(videoKey) + query, posterUrl: thumbnailUrl(videoKey) + query };
  }

  /** How long the pass still works: 0 if it has lapsed or is not this video's. */
  millisecondsLeft(videoKey: string, pass: string, now: number): number {
    const given = Buffer.from(pass);
    // The next step is for a server whose clock runs a little ahead of this one's.
    const step = [0, -1, 1]
      .map((offset) => stepOf(now) + offset)
      .find((each) => {
        const expected = Buffer.from(this.passFor(videoKey, each));
        return given.length === expected.length && timingSafeEqual(given, expected);
      });
    return step === undefined ? 0 : (step + 2) * STEP_MS - now;
  }

  private passFor(videoKey: string, step: number): string {
    return createHmac('sha256', this.key).update(`${videoKey} ${step}`).digest('base64url').slice(0, 22);
  }
}
