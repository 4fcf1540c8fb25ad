import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * For data that changes with no event to tell of it. Opening its screen or tab reads it again;
 * going back to it does so only if it is stale or has failed.
 */
export function useRereadInView<Query extends UseQueryResult>(query: Query): Query {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const isInView = useIsFocused();
  const isOpening = useRef(true);
  const reread = useEffectEvent(() => {
    if (isOpening.current || query.isStale || query.isError) void query.refetch({ cancelRefetch: false });
    isOpening.current = false;
  });
  useEffect(
    () => navigation.addListener('tabPress', () => (isOpening.current = !navigation.isFocused())),
    [navigation],
  );
  useEffect(() => {
    if (isInView) reread();
  }, [isInView]);
  return query;
}
