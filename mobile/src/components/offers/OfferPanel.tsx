import type { OfferCard } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApply } from '../../hooks/useApplications';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useOfferWording } from '../../hooks/useOfferWording';
import { replyOf } from '../../services/refusal';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { ApplyButton } from './ApplyButton';
import { Fact } from './Fact';
import { FitTags } from './FitTags';
import { OfferHeading } from './OfferHeading';

function ApplyAtOnce({ offer, open }: { offer: OfferCard; open: () => void }): ReactElement {
  const apply = useApply(offer.id);
  const showError = useErrorToast();
  const [sending, setSending] = useState(false);
  // Past the plan's limit, the offer's own screen shows the upgrade prompt, and the offer after a purchase.
  const onRefused = (error: unknown): void =>
    replyOf(error)?.statusCode === 402 ? open() : showError(error);
  const send = (): void => {
    setSending(true);
    void apply({})
      .catch(onRefused)
      .finally(() => setSending(false));
  };
  return <ApplyButton compact offer={offer} sending={sending} onApply={send} />;
}

/** An offer in a list: enough to choose, and to apply, without opening it. */
export const OfferPanel = memo(function OfferPanel({ offer }: { offer: OfferCard }): ReactElement {
  const navigation = useNavigation();
  const wording = useOfferWording();
  const open = (): void => navigation.navigate('OfferDetail', { offerId: offer.id });
  return (
    <Panel style={styles.spaced}>
      <Touchable onPress={open} style={styles.spaced}>
        <OfferHeading offer={offer} />
        <FitTags offer={offer} fit={offer.fit} />
        {offer.terms && <Fact icon="briefcase-outline" ink="text" text={offer.terms} lines={2} />}
      </Touchable>
      <Row style={styles.foot}>
        <Fact icon="calendar-outline" text={wording.closing(offer)} />
        {offer.fit && <ApplyAtOnce offer={offer} open={open} />}
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  spaced: { gap: 12 },
  foot: { justifyContent: 'space-between' },
});
