import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import type { ApplicationStatus, Decision } from '@cantera/domain/applications/statuses';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useApplicationTexts } from '../../i18n/applications';
import { useSportTexts } from '../../i18n/sport';
import { palette, space } from '../../theme';
import { dotted } from '../../utils/text';
import { CareerLine } from '../history/CareerLine';
import { FitTags } from '../offers/FitTags';
import { AccountRow } from '../profile/AccountRow';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { RowActions } from '../ui/RowActions';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { PrivateNote } from '../watchlist/PrivateNote';
import { ApplicantChoice, type Applicants } from './ApplicantChoice';
import { ApplicantStanding } from './ApplicantStanding';
import { ApplicationNote } from './ApplicationNote';
import { useApplicantActions } from './useApplicantActions';

export interface ApplicantProps {
  application: ReceivedApplication;
  offer: OfferSummary;
  selection: Applicants;
}

/** The decisions that have a button. The menu has every one. */
const LIKELY: Record<ApplicationStatus, Decision[]> = {
  submitted: ['shortlisted', 'rejected'],
  shortlisted: ['trial', 'rejected'],
  trial: ['signed', 'rejected'],
  signed: [],
  rejected: ['submitted'],
  withdrawn: [],
};

export function ApplicantPanel({ application, offer, selection }: ApplicantProps): ReactElement {
  const t = useApplicationTexts();
  const sportText = useSportTexts();
  const dates = useDates();
  const { decision, chat, menu, busy, isDecided } = useApplicantActions(application, offer);
  const { applicant, status, seenAt, createdAt } = application;
  const { heightCm, dominantSide } = applicant;
  const corner = (
    <Row gap="none" style={styles.corner}>
      {menu}
      {!isDecided && <ApplicantChoice application={application} selection={selection} />}
    </Row>
  );
  return (
    <Panel gap="none" style={[styles.panel, selection.has(application) && styles.chosen]}>
      <AccountRow card={applicant} action={corner} />
      <Column style={styles.body}>
        <Row style={styles.arrival}>
          <Text variant="caption" ink="muted" style={styles.facts}>
            {dotted(
              heightCm !== null && `${heightCm} cm`,
              dominantSide && sportText(dominantSide),
              dates.ago(createdAt),
            )}
          </Text>
          {!seenAt && <Tag tone="accent" label={t('new')} />}
        </Row>
        <CareerLine card={applicant} />
        <FitTags offer={offer} fit={application.fit} />
        <ApplicationNote note={application.note} />
        <PrivateNote card={applicant} />
        <ApplicantStanding application={application} />
        <RowActions>
          <Row style={styles.buttons}>
            {LIKELY[status].map(decision).map(({ label, onPress }, index) => (
              <Button
                key={label}
                compact
                grow={index === 0}
                variant={index === 0 && status !== 'rejected' ? 'outline' : 'secondary'}
                label={label}
                disabled={busy}
                onPress={onPress}
              />
            ))}
            <IconButton {...chat} />
          </Row>
        </RowActions>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  chosen: { borderColor: palette.accent },
  corner: { marginLeft: -space.md, marginRight: -space.sm },
  // As high with the tag as without, so that nothing moves when it goes.
  arrival: { minHeight: 24 },
  facts: { flex: 1 },
  body: { gap: space.sm, padding: space.md, paddingTop: space.sm },
  buttons: { justifyContent: 'flex-end', marginTop: space.xs },
});
