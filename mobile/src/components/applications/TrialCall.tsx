import type { Trial } from '@cantera/domain/applications/replies';
import type { TrialAnswer } from '@cantera/domain/applications/statuses';
import { useMutation } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnChange } from '../../hooks/useApplications';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useTrialTime } from '../../hooks/useTrialTime';
import { useOutcomeTexts } from '../../i18n/outcomes';
import { answerTrial, fetchTrialCalendar } from '../../services/applications';
import { offerFile } from '../../services/text-file';
import { palette, radius } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { TouchableProps } from '../ui/Touchable';

/** A trial as its applicant sees it, with the answer in one tap. */
export function TrialCall({ applicationId, trial }: { applicationId: string; trial: Trial }): ReactElement {
  const t = useOutcomeTexts();
  const timeOf = useTrialTime();
  const answering = useOwnChange((answer: TrialAnswer) =>
    answerTrial(applicationId, { answer, revision: trial.revision }),
  );
  const calendar = useMutation({
    mutationFn: async () => offerFile('cantera', 'ics', await fetchTrialCalendar(applicationId)),
    onError: useErrorToast(),
  });
  const answer = answering.isPending ? answering.variables : trial.answer;
  const isElsewhere = new Date(`${trial.date}T${trial.time}:00`).getTime() !== Date.parse(trial.startsAt);
  const choice = (value: TrialAnswer): Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'> => ({
    role: 'radio',
    'aria-checked': answer === value,
    onPress: () => answering.isPending || answering.mutate(value),
  });
  return (
    <Column gap="sm" style={styles.call}>
      <Row>
        <Icon name="calendar-outline" ink="accentText" />
        <Text variant="strong" style={styles.text}>
          {timeOf(trial)}
          {isElsewhere && ` (${t('localTime')})`}
        </Text>
      </Row>
      <Row>
        <Icon name="location-outline" ink="accentText" />
        <Text selectable style={styles.text}>
          {trial.place}
        </Text>
      </Row>
      {trial.note && (
        <Text selectable variant="small" ink="muted">
          {trial.note}
        </Text>
      )}
      {trial.withGuardian && <Notice tone="warning" icon="people-outline" message={t('guardian')} />}
      {isPast(trial.startsAt) ? (
        <Text variant="small" ink="muted">
          {t('held')}
        </Text>
      ) : (
        <>
          <Row role="radiogroup" aria-label={t('yourAnswer')}>
            <Button
              grow
              compact
              {...choice('accepted')}
              variant={answer === 'accepted' ? 'success' : answer ? 'secondary' : 'outline'}
              icon={answer === 'accepted' ? 'checkmark-circle' : undefined}
              label={t('accept')}
            />
            <Button
              grow
              compact
              {...choice('declined')}
              variant={answer === 'declined' ? 'danger' : 'secondary'}
              label={t('decline')}
            />
          </Row>
          {answer !== 'declined' && (
            <Button
              compact
              variant="ghost"
              icon="calendar-outline"
              label={t('toCalendar')}
              busy={calendar.isPending}
              onPress={() => calendar.mutate()}
            />
          )}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  call: { padding: 12, borderRadius: radius.md, backgroundColor: palette.panel },
  text: { flex: 1 },
});
