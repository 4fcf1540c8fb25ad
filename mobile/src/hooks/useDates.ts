import type { Instant, PlainDate } from '@cantera/domain/common/replies';
import { dayLabel } from '@cantera/domain/wording/locale';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useCommonTexts } from '../i18n/common';
import { useLocale } from './useLocale';

interface Dates {
  day: (date: PlainDate | Instant) => string;
  time: (instant: Instant) => string;
  ago: (instant: Instant) => string;
}

export function useDates(): Dates {
  const t = useCommonTexts();
  const locale = useLocale();
  const { tag } = locale;
  const day: Dates['day'] = (date) => dayLabel(date, locale);
  return {
    day,
    time: (instant) => new Date(instant).toLocaleTimeString(tag, { hour: '2-digit', minute: '2-digit' }),
    ago: (instant) => {
      const minutes = differenceInMinutes(Date.now(), instant);
      if (minutes < 1) return t('justNow');
      if (minutes < minutesInHour) return t('minutesAgo', { count: minutes });
      if (minutes < minutesInDay) return t('hoursAgo', { count: Math.floor(minutes / minutesInHour) });
      return minutes < 7 * minutesInDay
        ? t('daysAgo', { count: Math.floor(minutes / minutesInDay) })
        : day(instant);
    },
  };
}
