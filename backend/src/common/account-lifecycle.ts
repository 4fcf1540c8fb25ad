import { Injectable } from '@nestjs/common';

/**
 * `suspended` and `deleted` run when the account is hidden. `erasing` runs just before its rows are removed;
 * a table whose foreign key cascades from the profile needs no handler for it.
 * `thinning` runs before that, outside any transaction, for what is too much to erase in one.
 */
export type AccountStage = 'suspended' | 'deleted' | 'thinning' | 'erasing';
type Handler = (accountId: string) => Promise<void>;

/** Lets each feature wind up its own part of an account, in the caller's transaction. */
@Injectable()
export class AccountLifecycle {
  private readonly handlers: Record<AccountStage, Handler[]> = {
    suspended: [],
    deleted: [],
    thinning: [],
    erasing: [],
  };

  on(stages: AccountStage[], handler: Handler): void {
    for (const stage of stages) this.handlers[stage].push(handler);
  }

  async enter(stage: AccountStage, accountId: string): Promise<void> {
    for (const handler of this.handlers[stage]) await handler(accountId);
  }
}
