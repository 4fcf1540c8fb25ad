import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { PaidPlan } from '@cantera/domain/billing/plans';
import { renew } from '../services/subscription';
import { showPlan, useBilling } from './useBilling';
import { useMe } from './useMe';
import { useOnline } from './useOnline';

/** Passes the store's renewal to the server once a plan's month has run out. A failure waits for the next start. */
export function usePlanRenewal(): void {
  const billing = useBilling();
  const queries = useQueryClient();
  const online = useOnline();
  const { renewalDue } = useMe();
  const collect = useEffectEvent(async (plan: PaidPlan) => {
    if (await renew(billing, plan)) await showPlan(queries);
  });
  useEffect(() => {
    if (renewalDue && online) collect(renewalDue).catch(() => undefined);
  }, [renewalDue, online]);
}
