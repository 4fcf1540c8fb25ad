import { branchOf } from '@cantera/domain/catalog/sports';
import type { Card } from '@cantera/domain/profiles/replies';
import { entryWording, type EntryWording } from '@cantera/domain/wording/entry-wording';
import { createContext, use } from 'react';
import { deviceDate } from '../utils/plain-date';
import { useLocale } from './useLocale';
import { useMe } from './useMe';

/** The profile whose career is shown. Outside one, positions read as they would on the account's own. */
export const CareerOwner = createContext<Card | undefined>(undefined);

export function useEntryWording(): EntryWording {
  const me = useMe();
  return entryWording(useLocale(), deviceDate(), branchOf(use(CareerOwner) ?? me));
}
