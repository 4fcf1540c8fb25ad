import type { Application } from '@cantera/domain/applications/replies';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { refreshQueries } from '../../hooks/refresh-queries';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useHistoryCache } from '../../hooks/useHistory';
import { useOutcomeTexts } from '../../i18n/outcomes';
import { addSignedSpell } from '../../services/applications';
import { fetchHistory } from '../../services/history';
import { queryKeys } from '../../services/query-keys';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { AfterSigningSheet } from './AfterSigningSheet';

/** A signing as its applicant sees it. Nothing enters the career without this tap. */
export function SigningNews({
  application,
  season,
}: {
  application: Application;
  season: string;
}): ReactElement {
  const t = useOutcomeTexts();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const history = useHistoryCache();
  const [added, setAdded] = useState<{ spell: HistoryEntry; career: HistoryEntry[] }>();
  const adding = useMutation({
    mutationFn: async () => {
      // Read first, so that a failure here leaves the button, and the sheet is never missed.
      const { items: career } = await fetchHistory();
      return { career, spell: await addSignedSpell(application.id) };
    },
    onSuccess: (result) => {
      setAdded(result);
      history.put(result.spell);
    },
    onError: useErrorToast(),
    onSettled: () => refreshQueries(queries, queryKeys.applications),
  });
  return (
    <Notice tone="success" icon="ribbon-outline" message={t('signedFor', { season })}>
      {application.spellId || adding.isSuccess ? (
        <Button
          compact
          variant="secondary"
          label={t('seeCareer')}
          onPress={() => navigation.navigate('HistoryEditor')}
        />
      ) : (
        <Button compact label={t('addSpell')} busy={adding.isPending} onPress={() => adding.mutate()} />
      )}
      {added && <AfterSigningSheet {...added} onClose={() => setAdded(undefined)} />}
    </Notice>
  );
}
