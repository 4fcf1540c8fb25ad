import { isMinor } from '@cantera/domain/profiles/age';
import { Injectable } from '@nestjs/common';
import type { Viewer } from '../common/viewer';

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

  /** The viewer has followed an account or applied to a club, which matters if that widens a minor's circle. */
  async announceTie({ id, birthDate, today }: Viewer): Promise<void> {
    if (isMinor(today, birthDate)) await this.announce(id);
  }
}
