import { entryWording, type EntryWording } from '@cantera/domain/wording/entry-wording';
import { deviceDate } from '../utils/plain-date';
import { useLocale } from './useLocale';

export const useEntryWording = (): EntryWording => entryWording(useLocale(), deviceDate());
