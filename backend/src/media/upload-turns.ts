import { Injectable } from '@nestjs/common';
import type { Readable } from 'node:stream';
import { notReceived, uploadBusy } from './upload-refusals';

type Turn = { body: Readable } | { completion: Promise<void> };

/** Lets this server do one thing at a time to each upload, however many requests for it arrive together. */
@Injectable()
export class UploadTurns {
  private readonly turns = new Map<string, Turn>();

  async receive(id: string, body: Readable, work: () => Promise<void>): Promise<void> {
    if (this.turns.has(id)) throw uploadBusy();
    this.turns.set(id, { body });
    await work().finally(() => this.turns.delete(id));
  }

  /** Calls that arrive meanwhile share the outcome of the first. */
  async complete(id: string, work: () => Promise<void>): Promise<void> {
    const turn = this.turns.get(id);
    if (turn && 'body' in turn) throw notReceived();
    if (turn) return turn.completion;
    const completion = work().finally(() => this.turns.delete(id));
    this.turns.set(id, { completion });
    return completion;
  }

  /** Hangs up on a sender, who could otherwise keep a half-written file on disk for as long as they liked. */
  cut(id: string): void {
    const turn = this.turns.get(id);
    if (turn && 'body' in turn) turn.body.destroy(new Error('The upload was dropped'));
  }
}
