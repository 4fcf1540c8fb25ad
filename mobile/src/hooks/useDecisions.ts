import type { ClosingInput, DecisionsInput } from '@cantera/domain/applications/inputs';
import type { Application } from '@cantera/domain/applications/replies';
import type { Offer } from '@cantera/domain/offers/replies';
import { useQueryClient } from '@tanstack/react-query';
import { sendDecisions } from '../services/applications';
import { closeOffer } from '../services/offers';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { amendOffer } from './useOffers';

export type Verdict = Omit<DecisionsInput, 'applicationIds'>;
export type Undo = (() => Promise<void>) | undefined;

const CHANGED_BY_DECISIONS = [queryKeys.applications, queryKeys.clubOffers, queryKeys.conversations];

/** Decides applications that share a status, and resolves to the way back if there is one. */
export function useDecide(offerId: string): (applications: Application[], verdict: Verdict) => Promise<Undo> {
  const queries = useQueryClient();
  async function send(applications: Application[], verdict: Verdict): Promise<void> {
    try {
      await sendDecisions(offerId, { ...verdict, applicationIds: applications.map(({ id }) => id) });
    } finally {
      refreshQueries(queries, ...CHANGED_BY_DECISIONS);
    }
  }
  return async (applications, verdict) => {
    await send(applications, verdict);
    const status = applications[0]?.status;
    const tookConfirmation = status === 'signed' && applications.some(({ spellId }) => spellId);
    if (!status || status === 'withdrawn' || status === verdict.status || tookConfirmation) return undefined;
    return async () => {
      for (const season of new Set(applications.map((each) => each.season)))
        await send(
          applications.filter((each) => each.season === season),
          { status, season },
        );
    };
  };
}

export function useCloseOffer(offerId: string): (input: ClosingInput) => Promise<Offer> {
  const queries = useQueryClient();
  return async (input) => {
    const closed = await closeOffer(offerId, input);
    amendOffer(queries, offerId, closed);
    refreshQueries(queries, ...CHANGED_BY_DECISIONS);
    return closed;
  };
}
