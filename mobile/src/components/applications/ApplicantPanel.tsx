import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useApplicationTexts } from '../../i18n/applications';
import { space } from '../../theme';
import { CareerLine } from '../history/CareerLine';
import { FitTags } from '../offers/FitTags';
import { AccountRow } from '../profile/AccountRow';
import { Column } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ApplicationNote } from './ApplicationNote';
import { DecisionButtons } from './DecisionButtons';

interface Props {
  application: ReceivedApplication;
  offer: OfferSummary;
}

export function ApplicantPanel({ application, offer }: Props): ReactElement {
  const t = useApplicationTexts();
  const dates = useDates();
  const { applicant, seenAt, createdAt } = application;
  const arrival = (
    <Column gap="xs" style={styles.arrival}>
      <Text variant="caption" ink="muted">
        {dates.ago(createdAt)}
      </Text>
      {!seenAt && <Tag tone="accent" label={t('new')} />}
    </Column>
  );
  return (
    <Panel gap="none" style={styles.panel}>
      <AccountRow card={applicant} trailing={arrival} />
      <Column style={styles.body}>
        <CareerLine card={applicant} />
        <FitTags offer={offer} fit={application.fit} />
        <ApplicationNote note={application.note} />
        <DecisionButtons application={application} />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  arrival: { alignSelf: 'flex-start', alignItems: 'flex-end' },
  body: { gap: 12, padding: space.md, paddingTop: 12 },
});
