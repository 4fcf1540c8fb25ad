import { SPORT_TEXTS } from '@cantera/domain/wording/sport-texts';
import { defineTexts } from './define-texts';

export const useSportTexts = defineTexts('sport', SPORT_TEXTS);
