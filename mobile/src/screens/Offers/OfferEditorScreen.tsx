import type { Offer } from '@cantera/domain/offers/replies';
import { useState, type ReactElement } from 'react';
import { CloseOfferSheet } from '../../components/applications/CloseOfferSheet';
import { Screen } from '../../components/layout/Screen';
import { FindCandidatesButton } from '../../components/offers/FindCandidatesButton';
import { OfferEditorBar } from '../../components/offers/OfferEditorBar';
import { OfferCriteriaFields, OfferPlaceFields, OfferTextFields } from '../../components/offers/OfferFields';
import { OfferStatusTag } from '../../components/offers/OfferStatusTag';
import { BelowTheFold } from '../../components/ui/BelowTheFold';
import { Button } from '../../components/ui/Button';
import { NothingHere } from '../../components/ui/NothingHere';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/useMe';
import { useOfferEditor } from '../../hooks/useOfferEditor';
import { useOffer } from '../../hooks/useOffers';
import { useCommonTexts } from '../../i18n/common';
import { useOfferEditorTexts } from '../../i18n/offer-editor';
import type { ScreenProps } from '../../navigation/types';

function Editor({ opened }: { opened?: Offer }): ReactElement {
  const t = useOfferEditorTexts();
  const editor = useOfferEditor(opened);
  const { form, offer } = editor;
  const [isClosing, setClosing] = useState(false);
  return (
    <Screen scroll title={t(opened ? 'editOffer' : 'newOffer')} footer={<OfferEditorBar editor={editor} />}>
      {offer && <OfferStatusTag offer={offer} />}
      <OfferTextFields form={form} />
      <BelowTheFold needed={Boolean(form.failure)}>
        <OfferCriteriaFields form={form} />
        <OfferPlaceFields form={form} />
        {offer && <FindCandidatesButton offer={offer} />}
        {offer?.status === 'open' && (
          <Button
            variant="secondary"
            icon="lock-closed-outline"
            label={t('close')}
            onPress={() => setClosing(true)}
          />
        )}
        {offer && isClosing && (
          <CloseOfferSheet offer={offer} onClosed={editor.onClosed} onClose={() => setClosing(false)} />
        )}
        {offer && (
          <Button variant="danger" icon="trash-outline" label={t('delete')} onPress={editor.remove} />
        )}
      </BelowTheFold>
    </Screen>
  );
}

/** What a link to the editor shows to anyone but the offer's club. */
function NotYours(): ReactElement {
  const t = useOfferEditorTexts();
  const common = useCommonTexts();
  return (
    <Screen title={t('editOffer')}>
      <NothingHere icon="eye-off-outline" title={common('unavailable')} hint={t('notYours')} />
    </Screen>
  );
}

function StoredOfferEditor({ offerId }: { offerId: string }): ReactElement {
  const t = useOfferEditorTexts();
  const me = useMe();
  const read = useOffer(offerId);
  // A copy kept for reading offline is no start for an edit.
  const query = { ...read, data: read.isFetchedAfterMount ? read.data : undefined };
  if (query.data) return query.data.clubId === me.id ? <Editor opened={query.data} /> : <NotYours />;
  return (
    <Screen title={t('editOffer')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export default function OfferEditorScreen({ route }: ScreenProps<'OfferEditor'>): ReactElement {
  const offerId = route.params?.offerId;
  if (useMe().accountType !== 'club') return <NotYours />;
  return offerId ? <StoredOfferEditor key={offerId} offerId={offerId} /> : <Editor />;
}
