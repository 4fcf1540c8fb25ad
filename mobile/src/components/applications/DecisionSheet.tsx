import { DecisionForm, TrialForm, type TrialInput } from '@cantera/domain/applications/inputs';
import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import { usualSigningSeason } from '@cantera/domain/applications/signing-season';
import type { Decision } from '@cantera/domain/applications/statuses';
import { regionOf } from '@cantera/domain/catalog/regions';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDecide, type Undo } from '../../hooks/useDecisions';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useDecisionTexts } from '../../i18n/decisions';
import { dotted } from '../../utils/text';
import { deviceDate } from '../../utils/plain-date';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { SeasonBox } from '../history/SeasonBox';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useDecisionLabel } from './decision-labels';

interface Props {
  offer: OfferSummary;
  /** All in one status. */
  applications: ReceivedApplication[];
  decision: Decision;
  onDecided: (undo: Undo) => void;
  onClose: () => void;
}

/** Asks what a decision needs, which is a trial's day and place or a signing's season, and a message if wanted. */
export function DecisionSheet({ offer, applications, decision, onDecided, onClose }: Props): ReactElement {
  const t = useDecisionTexts();
  const labelOf = useDecisionLabel();
  const { verified } = useMe();
  const decide = useDecide(offer.id);
  const region = regionOf(offer.region);
  const [first] = applications;
  const from = first?.status;
  const form = useForm<Partial<TrialForm> & DecisionForm, Record<keyof (TrialForm & DecisionForm), string>>({
    inputClass: decision === 'trial' ? TrialForm : DecisionForm,
    sentUnder: 'trial',
    initialValues: {
      date: first?.trial?.date ?? '',
      time: first?.trial?.time ?? '',
      place: first?.trial?.place ?? offer.place ?? '',
      note: first?.trial?.note ?? '',
      season:
        decision === 'signed'
          ? (first?.season ?? usualSigningSeason(deviceDate(), offer.sport, region.country))
          : '',
      message: '',
    },
    onSubmit: async ({ message, season, ...trial }) => {
      const terms = decision === 'trial' ? { trial: trial as TrialInput } : { season };
      onDecided(await decide(applications, { status: decision, message, ...terms }));
      onClose();
    },
  });
  const label = labelOf(from, decision);
  const whom =
    applications.length === 1 ? first?.applicant.displayName : t('people', { count: applications.length });
  const takesBack = from === 'signed' && decision !== 'signed' && applications.some(({ spellId }) => spellId);
  return (
    <FormSheet title={dotted(label, whom)} form={form} submitLabel={label} onClose={onClose}>
      {takesBack && <Notice tone="warning" message={t('takesBack')} />}
      {decision === 'trial' && (
        <>
          {from === 'trial' && <Notice message={t('asksAgain')} />}
          <Row style={styles.when}>
            <View style={styles.day}>
              <DateField label={t('day')} {...form.field('date')} />
            </View>
            <View style={styles.time}>
              <DateField
                mode="time"
                startAt="18:00"
                label={t('time')}
                hint={t('timeHint', { region: region.name })}
                {...form.field('time')}
              />
            </View>
          </Row>
          <TextField label={t('place')} {...form.field('place')} />
          <TextField optional label={t('trialNote')} {...form.field('note')} />
        </>
      )}
      {decision === 'signed' && (
        <SeasonBox
          label={t('season')}
          hint={t(verified ? 'signsVerified' : 'signsUnverified')}
          {...form.field('season')}
        />
      )}
      <TextField
        optional
        multiline
        label={t('message')}
        hint={t('messageHint')}
        style={styles.message}
        {...form.field('message')}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  day: { flex: 4 },
  time: { flex: 3 },
  message: { minHeight: 76 },
});
