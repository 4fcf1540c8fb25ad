import type { CurrentPlan, PaidPlan } from '@cantera/domain/billing/plans';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchCheckout, type Billing, type PlanOnSale } from '../services/billing';
import { localBilling } from '../services/local-billing';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { buy, cancel, restore } from '../services/subscription';
import { useErrorToast } from './useErrorMessage';
import { meQuery, useMe } from './useMe';

/** The one place that chooses the store. */
export const useBilling = (): Billing => localBilling(useMe());

export interface Shop {
  plans: PlanOnSale[];
  available: boolean;
  isTest: boolean;
}

export function useShop(): UseQueryResult<Shop> {
  const billing = useBilling();
  const { accountType, country } = useMe();
  return useQuery({
    queryKey: queryKeys.shop(country),
    queryFn: async () => {
      const [plans, { available }] = await Promise.all([billing.getPlans(accountType), fetchCheckout()]);
      return { plans, available, isTest: billing.isTest };
    },
  });
}

export function showPlan(queries: QueryClient): Promise<void> {
  // Only what the old plan refused is asked for again: opening any other profile would record a view.
  void queries.resetQueries({ predicate: ({ state }) => replyOf(state.error)?.code === 'plan_limit' });
  return queries.invalidateQueries(meQuery);
}

/** Gives the plan in force afterwards, or null if the buyer backed out. */
export function useCheckout(): UseMutationResult<CurrentPlan | null, unknown, PaidPlan | 'restore'> {
  const billing = useBilling();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (wanted) => (wanted === 'restore' ? restore(billing) : buy(billing, wanted)),
    onSuccess: (current) => current && showPlan(queries),
    onError: useErrorToast(),
  });
}

export function useCancelPlan(): UseMutationResult<CurrentPlan, unknown, void> {
  const billing = useBilling();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => cancel(billing),
    onSuccess: () => showPlan(queries),
    onError: useErrorToast(),
  });
}
