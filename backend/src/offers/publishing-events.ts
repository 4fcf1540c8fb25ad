import { Injectable } from '@nestjs/common';

type Listener = (offerId: string, now: number) => Promise<void>;

/** Tells the features that wait on new offers that one is out for the first time, in the caller's transaction. */
@Injectable()
export class PublishingEvents {
  private readonly listeners: Listener[] = [];

  on(listener: Listener): void {
    this.listeners.push(listener);
  }

  async announce(offerId: string, now: number): Promise<void> {
    for (const listener of this.listeners) await listener(offerId, now);
  }
}
