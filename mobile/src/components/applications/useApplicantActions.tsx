import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import type { Decision } from '@cantera/domain/applications/statuses';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import { useDecide, type Undo } from '../../hooks/useDecisions';
import { useApplicationTexts } from '../../i18n/applications';
import { useDecisionTexts } from '../../i18n/decisions';
import { RowContext, type RowResult } from '../ui/held-rows';
import type { IconName } from '../ui/Icon';
import { MenuButton, type MenuAction } from '../ui/MenuButton';
import { useRowAction } from '../ui/RowActions';
import { useProspectActions } from '../watchlist/useProspectActions';
import { decisionsFor, useDecisionLabel } from './decision-labels';
import { DecisionSheet } from './DecisionSheet';

const ICONS: Record<Decision, IconName> = {
  submitted: 'arrow-undo-outline',
  shortlisted: 'star-outline',
  trial: 'calendar-outline',
  signed: 'ribbon-outline',
  rejected: 'close-circle-outline',
};

interface ApplicantActions {
  decision: (to: Decision) => MenuAction;
  chat: MenuAction;
  busy: boolean;
  /** The row shows the result of a decision, and takes no other until that is undone. */
  isDecided: boolean;
  /** The "…" button with all the rest, and whichever sheet is open. */
  menu: ReactElement;
}

/** All that a club does with one applicant, for a panel or for a table's row. */
export function useApplicantActions(application: ReceivedApplication, offer: OfferSummary): ApplicantActions {
  const t = useDecisionTexts();
  const applicationText = useApplicationTexts();
  const labelOf = useDecisionLabel();
  const navigation = useNavigation();
  const decide = useDecide(offer.id);
  const { run, busy } = useRowAction();
  const isDecided = Boolean(use(RowContext)?.result);
  const { applicant, status, spellId, conversationId } = application;
  const prospect = useProspectActions(applicant);
  const [asking, setAsking] = useState<Decision>();

  const resultOf = (to: Decision, undo: Undo): RowResult => ({ message: t(`now-${to}`), undo });
  const decision = (to: Decision): MenuAction => ({
    label: labelOf(status, to),
    icon: ICONS[to],
    onPress: () =>
      to === 'trial' || to === 'signed' || (status === 'signed' && spellId)
        ? setAsking(to)
        : run(async () => resultOf(to, await decide([application], { status: to }))),
  });
  const decisions = isDecided || busy ? [] : decisionsFor(application).map(decision);
  const chat: MenuAction = {
    label: applicationText('message', { name: applicant.displayName }),
    icon: 'chatbubble-outline',
    onPress: () => navigation.navigate('Thread', { conversationId }),
  };
  return {
    decision,
    busy,
    isDecided,
    chat,
    menu: (
      <>
        <MenuButton
          bare
          title={applicant.displayName}
          actions={[...decisions, chat, prospect.watch, prospect.invite]}
        />
        {prospect.sheet}
        {asking && (
          <DecisionSheet
            offer={offer}
            applications={[application]}
            decision={asking}
            // A changed trial or season stays in its list, and shows there.
            onDecided={(undo) => asking !== status && run(() => Promise.resolve(resultOf(asking, undo)))}
            onClose={() => setAsking(undefined)}
          />
        )}
      </>
    ),
  };
}
