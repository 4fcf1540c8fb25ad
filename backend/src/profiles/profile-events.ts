import { Injectable } from '@nestjs/common';

type Listener = (accountId: string) => Promise<void>;

/** Tells the features that derive data from a profile or its history that it changed, in the caller's transaction. */
@Injectable()
export class ProfileEvents {
  private readonly listeners: Listener[] = [];

  on(listener: Listener): void {
    this.listeners.push(listener);
  }

  async announce(accountId: string): Promise<void> {
    for (const listener of this.listeners) await listener(accountId);
  }
}
