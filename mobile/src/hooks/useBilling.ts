import type { CurrentPlan, PaidPlan } from '@cantera/domain/billing/plans';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchCheckout, redeemReceipt, type Billing, type PlanOnSale } from '../services/billing';
import { localBilling } from '../services/local-billing';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { useErrorToast } from './useErrorMessage';
import { meQuery, useMe } from './useMe';

/** The one place that chooses the store. */
const useBilling = (): Billing => localBilling(useMe());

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

/** Gives the plan in force afterwards, or null if there was no receipt to send. */
export function useCheckout(): UseMutationResult<CurrentPlan | null, unknown, PaidPlan | 'restore'> {
  const billing = useBilling();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (wanted) => {
      const receipt = await (wanted === 'restore' ? billing.restore() : billing.purchase(wanted));
      return receipt && redeemReceipt(receipt);
    },
    onSuccess: async (current) => {
      if (!current) return;
      // Only what the old plan refused is asked for again: opening any other profile would record a view.
      void queries.resetQueries({ predicate: ({ state }) => replyOf(state.error)?.code === 'plan_limit' });
      await queries.invalidateQueries(meQuery);
    },
    onError: useErrorToast(),
  });
}
