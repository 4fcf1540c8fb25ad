import { summariseCareer } from '@cantera/domain/history/career';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useMemo, type ReactElement } from 'react';
import { useCareerTexts } from '../../i18n/career';
import { deviceDate } from '../../utils/plain-date';
import { FigureStrip } from '../ui/FigureStrip';
import { Column } from '../ui/Layout';
import { Tag } from '../ui/Tag';

export function CareerFigures({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  const t = useCareerTexts();
  const career = useMemo(() => summariseCareer(entries, deviceDate()), [entries]);
  if (!career) return null;
  const { currentClub, clubs, trophies, since } = career;
  return (
    <Column gap="sm">
      {currentClub && <Tag tone="accent" icon="shirt" label={`${t('currentClub')}: ${currentClub}`} />}
      <FigureStrip
        figures={[
          ...(clubs > 0 ? [{ value: clubs, label: t('clubs', { count: clubs }) }] : []),
          { value: trophies, label: t('trophies', { count: trophies }) },
          ...(since ? [{ value: since, label: t('since') }] : []),
        ]}
      />
    </Column>
  );
}
