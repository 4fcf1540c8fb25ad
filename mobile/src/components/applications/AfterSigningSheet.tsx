import { spellsToEnd } from '@cantera/domain/applications/spells-to-end';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
import { useChangeProfile, useMe } from '../../hooks/useMe';
import { useCommonTexts } from '../../i18n/common';
import { useOutcomeTexts } from '../../i18n/outcomes';
import { changeEntry } from '../../services/history';
import { deviceDate } from '../../utils/plain-date';
import { ChoiceField } from '../form/ChoiceField';
import { SwitchField } from '../form/SwitchField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const STILL_THERE = 'current';

interface Props {
  spell: HistoryEntry;
  /** As it was before the spell. */
  career: HistoryEntry[];
  onClose: () => void;
}

/** Offers what usually follows a signing: ending the previous spell, and no longer showing as available. */
export function AfterSigningSheet({ spell, career, onClose }: Props): ReactElement {
  const t = useOutcomeTexts();
  const common = useCommonTexts();
  const messageOf = useErrorMessage();
  const { available } = useMe();
  const history = useHistoryCache();
  const changeProfile = useChangeProfile();
  const [earlier, setEarlier] = useState(() => spellsToEnd(career, spell, deviceDate()));
  const [ends, setEnds] = useState(() =>
    Object.fromEntries(earlier.map(({ entry, likely }) => [entry.id, likely])),
  );
  const [stopsAvailable, setStopsAvailable] = useState(true);
  const saving = useMutation({
    mutationFn: async () => {
      for (const { entry } of earlier.filter(({ entry: { id } }) => ends[id] !== STILL_THERE)) {
        history.put(await changeEntry(entry, { current: false, endSeason: ends[entry.id] }));
        // A retry after a later failure must not send it again.
        setEarlier((left) => left.filter((each) => each.entry !== entry));
      }
      if (available && stopsAvailable) await changeProfile({ available: false });
    },
    onSuccess: onClose,
  });
  const asks = earlier.length > 0 || available;
  const footer = (
    <>
      <Notice tone="error" message={saving.error ? messageOf(saving.error) : undefined} />
      <Button
        label={common(asks ? 'save' : 'done')}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {asks && <Button compact variant="ghost" label={t('notNow')} onPress={onClose} />}
    </>
  );
  const isConfirmed = spell.confirmation === 'confirmed';
  return (
    <Sheet title={t('added')} onClose={onClose} footer={footer}>
      <Notice
        tone={isConfirmed ? 'success' : 'warning'}
        icon={isConfirmed ? 'shield-checkmark' : 'time-outline'}
        message={t(isConfirmed ? 'added-confirmed' : 'added-pending', { club: spell.name })}
      />
      {earlier.map(({ entry, seasons }) => (
        <ChoiceField
          key={entry.id}
          label={t('earlierSpell', { club: entry.name })}
          options={[
            ...seasons.map((season) => ({ value: season, label: t('endsIn', { season }) })),
            { value: STILL_THERE, label: t('stillThere') },
          ]}
          value={ends[entry.id]}
          onChange={(end) => end && setEnds({ ...ends, [entry.id]: end })}
        />
      ))}
      {available && (
        <SwitchField label={t('stopAvailable')} value={stopsAvailable} onChange={setStopsAvailable} />
      )}
    </Sheet>
  );
}
