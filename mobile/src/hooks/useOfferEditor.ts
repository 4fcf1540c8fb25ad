import { homeRegion, regionOf } from '@cantera/domain/catalog/regions';
import { pointOf, type Point } from '@cantera/domain/geography/distance';
import { checkInput } from '@cantera/domain/input/check';
import { OfferInput } from '@cantera/domain/offers/inputs';
import type { Offer } from '@cantera/domain/offers/replies';
import { offerFaults } from '@cantera/domain/offers/rules';
import type { Plan } from '@cantera/domain/plans/limits';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { useEffect, useId, useRef, useState } from 'react';
import { useCommonTexts } from '../i18n/common';
import { useOfferEditorTexts } from '../i18n/offer-editor';
import { changeOffer, createOffer, deleteOffer, publishOffer } from '../services/offers';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { askToConfirm, flashMessage } from '../store/overlays';
import { changedFields } from '../utils/changed-fields';
import { deviceDate } from '../utils/plain-date';
import { refreshQueries } from './refresh-queries';
import { useDependentFields } from './useDependentFields';
import { useErrorToast } from './useErrorMessage';
import { useForm, type Form } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useMe } from './useMe';
import { amendOffer } from './useOffers';
import { useSportDependencies } from './useSportDependencies';

const USUAL_DAYS_OPEN = 30;

type TypedField = 'title' | 'specialty' | 'ageMin' | 'ageMax' | 'requirements' | 'terms' | 'place';
/** A new offer has no pin until the club gives it one. */
type Unpinned = Omit<OfferInput, keyof Point> & Partial<Point>;
export type OfferValues = Omit<Unpinned, TypedField> & Record<TypedField, string>;

/** What the server checks as one. */
const COMPANIONS = {
  sport: ['positionCode', 'categoryCode'],
  targetRole: ['positionCode', 'specialty'],
  region: ['lat', 'lng'],
  lat: ['lng', 'region'],
  lng: ['lat', 'region'],
} satisfies Record<string, (keyof OfferInput)[]>;

function valuesOf(offer: Unpinned): OfferValues {
  return {
    ...offer,
    title: offer.title ?? '',
    specialty: offer.specialty ?? '',
    ageMin: String(offer.ageMin ?? ''),
    ageMax: String(offer.ageMax ?? ''),
    requirements: offer.requirements ?? '',
    terms: offer.terms ?? '',
    place: offer.place ?? '',
  };
}

/** A new offer starts from what the club's profile says. */
function blankOffer(club: OwnProfile): Unpinned {
  const region = homeRegion(club);
  const closesAt = deviceDate(addDays(Date.now(), USUAL_DAYS_OPEN));
  return {
    sport: club.sport,
    branch: club.branch,
    targetRole: 'player',
    description: '',
    region: region.code,
    ...pointOf(club),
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
  /** Takes the offer as the closing sheet left it. */
  onClosed: (offer: Offer) => void;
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
  const draftId = useId();
  // Not the form's own record: an offer can be saved, and then fail to be published.
  const [sent, setSent] = useState(() => checkInput(OfferInput, initialValues).input);

  function keep(saved: Offer): Offer {
    setOffer(saved);
    amendOffer(queries, saved.id, saved);
    refreshQueries(queries, queryKeys.offers, queryKeys.applications, queryKeys.conversations);
    return saved;
  }

  async function submit(input: OfferInput): Promise<void> {
    setCap(undefined);
    const saved = keep(
      await (offer
        ? changeOffer(offer.id, changedFields(sent, input, COMPANIONS))
        : createOffer(input, draftId)),
    );
    setSent(input);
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

  const form = useDependentFields(
    useForm({ inputClass: OfferInput, initialValues, moreFaults: offerFaults, onSubmit: submit }),
    useSportDependencies(({ sport, region, targetRole }: OfferValues) => ({
      sport,
      country: regionOf(region).country,
      role: targetRole,
    })),
  );
  const submitAs = (intent: 'save' | 'publish') => (): void => {
    if (!form.submitting) publishing.current = intent === 'publish';
    form.submit();
  };

  useLeaveGuard(form.unsaved && !isDeleted);
  useEffect(() => {
    // Only once the guard is off. The screens under this one may be the deleted offer's.
    if (isDeleted) navigation.dispatch(StackActions.popToTop());
  }, [isDeleted, navigation]);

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
    onClosed: keep,
    remove: () => void remove().catch(showError),
  };
}
