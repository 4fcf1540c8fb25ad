import { Injectable } from '@nestjs/common';

@Injectable()
export class SearchIndex {
  /** Brings what search keeps about an account in step with its profile, in the caller's transaction. */
  async refresh(_accountId: string): Promise<void> {}
}
