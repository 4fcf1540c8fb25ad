import type { ClosingInput } from '@cantera/domain/applications/inputs';
import { Injectable } from '@nestjs/common';

type Listener = (offerIds: string[], closing: ClosingInput) => Promise<void>;

/** Tells the features that wait on offers that they have closed, in the caller's transaction. */
@Injectable()
export class ClosingEvents {
  private readonly listeners: Listener[] = [];

  on(listener: Listener): void {
    this.listeners.push(listener);
  }

  async announce(offerIds: string[], closing: ClosingInput = {}): Promise<void> {
    if (offerIds.length === 0) return;
    for (const listener of this.listeners) await listener(offerIds, closing);
  }
}
