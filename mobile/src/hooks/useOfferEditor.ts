import { homeRegion } from '@cantera/domain/catalog/regions';
import { pointOf } from '@cantera/domain/geography/distance';
import { OfferInput } from '@cantera/domain/offers/inputs';
import type { Offer } from '@cantera/domain/offers/replies';
import { offerFaults } from '@cantera/domain/offers/rules';
import type { Plan } from '@cantera/domain/plans/limits';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { useEffect, useRef, useState } from 'react';
import { useCommonTexts } from '../i18n/common';
import { useOfferEditorTexts } from '../i18n/offer-editor';
import { changeOffer, closeOffer, createOffer, deleteOffer, publishOffer } from '../services/offers';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { askToConfirm, flashMessage } from '../store/overlays';
import { deviceDate } from '../utils/plain-date';
import { refreshQueries } from './refresh-queries';
import { useErrorToast } from './useErrorMessage';
import { useForm, type Form } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useMe } from './useMe';
import { amendOffer } from './useOffers';

const USUAL_DAYS_OPEN = 30;

type TypedField = 'title' | 'specialty' | 'ageMin' | 'ageMax' | 'requirements' | 'terms';
export type OfferValues = Omit<OfferInput, TypedField> & Record<TypedField, string>;

function valuesOf(offer: OfferInput): OfferValues {
  return {
    ...offer,
    title: offer.title ?? '',
    specialty: offer.specialty ?? '',
    ageMin: String(offer.ageMin ?? ''),
    ageMax: String(offer.ageMax ?? ''),
    requirements: offer.requirements ?? '',
    terms: offer.terms ?? '',
  };
}

/** A new offer starts from what the club's profile says. */
function blankOffer(club: OwnProfile): OfferInput {
  const region = homeRegion(club);
  const { lat, lng } = pointOf(club) ?? region;
  const closesAt = deviceDate(addDays(Date.now(), USUAL_DAYS_OPEN));
  return {
    sport: club.sport,
    branch: club.branch,
    targetRole: 'player',
    description: '',
    region: region.code,
    lat,
    lng,
    closesAt,
  };
}

export interface OfferEditor {
  form: Form<OfferValues>;
  /** As last saved. Undefined until a new offer is. */
  offer: Offer | undefined;
  /** The server's message, and the plan whose cap refused to publish. The offer is saved by then. */
  cap: { message: string; plan: Plan } | undefined;
  save: () => void;
  publish: () => void;
  close: () => void;
  remove: () => void;
}

export function useOfferEditor(opened: Offer | undefined): OfferEditor {
  const t = useOfferEditorTexts();
  const common = useCommonTexts();
  const me = useMe();
  const queries = useQueryClient();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [offer, setOffer] = useState(opened);
  const [cap, setCap] = useState<OfferEditor['cap']>();
  const [isDeleted, setDeleted] = useState(false);
  const [initialValues] = useState(() =>
    valuesOf(opened ? { ...opened, description: opened.description ?? '' } : blankOffer(me)),
  );
  const publishing = useRef(false);

  function keep(saved: Offer): Offer {
    setOffer(saved);
    amendOffer(queries, saved.id, saved);
    refreshQueries(queries, queryKeys.offers, queryKeys.applications, queryKeys.conversations);
    return saved;
  }

  async function submit(input: OfferInput): Promise<void> {
    setCap(undefined);
    const saved = keep(await (offer ? changeOffer(offer.id, input) : createOffer(input)));
    try {
      if (publishing.current) keep(await publishOffer(saved.id));
    } catch (error) {
      const reply = replyOf(error);
      if (reply?.statusCode !== 402) throw error;
      return setCap({ message: reply.message, plan: me.plan });
    }
    flashMessage({
      message: t(publishing.current ? 'published' : saved.status === 'draft' ? 'draftSaved' : 'saved'),
    });
    navigation.goBack();
  }

  const form = useForm({
    inputClass: OfferInput,
    initialValues,
    moreFaults: offerFaults,
    onSubmit: submit,
  });
  const submitAs = (intent: 'save' | 'publish') => (): void => {
    if (!form.submitting) publishing.current = intent === 'publish';
    form.submit();
  };

  useLeaveGuard(form.unsaved && !isDeleted);
  useEffect(() => {
    // Only once the guard is off. The screens under this one may be the deleted offer's.
    if (isDeleted) navigation.dispatch(StackActions.popToTop());
  }, [isDeleted, navigation]);

  async function close(): Promise<void> {
    const question = { title: t('closeTitle'), hint: t('closeHint'), confirmLabel: t('close') };
    if (!offer || !(await askToConfirm(question))) return;
    keep(await closeOffer(offer.id));
    flashMessage({ message: t('closed') });
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteTitle'),
      hint: t('deleteHint'),
      confirmLabel: common('delete'),
      destructive: true,
    };
    if (!offer || !(await askToConfirm(question))) return;
    await deleteOffer(offer.id);
    keep({ ...offer, status: 'closed', deleted: true });
    flashMessage({ message: t('deleted') });
    setDeleted(true);
  }

  return {
    form,
    offer,
    cap,
    save: submitAs('save'),
    publish: submitAs('publish'),
    close: () => void close().catch(showError),
    remove: () => void remove().catch(showError),
  };
}
