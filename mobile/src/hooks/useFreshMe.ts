import { useQuery } from '@tanstack/react-query';
import { meQuery } from './useMe';

/** Reads the account again as a screen opens, since no event tells of a moderator's decision or a lapsed plan. */
export function useFreshMe(): void {
  useQuery({ ...meQuery, refetchOnMount: 'always' });
}
