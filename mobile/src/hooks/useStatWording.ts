import { statWording, type StatWording } from '@cantera/domain/wording/stat-wording';
import { useLocale } from './useLocale';

export const useStatWording = (): StatWording => statWording(useLocale());
