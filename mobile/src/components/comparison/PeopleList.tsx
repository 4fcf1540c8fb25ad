import type { Card } from '@cantera/domain/profiles/replies';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { useMe } from '../../hooks/useMe';
import { ResultRow } from '../search/ResultRow';
import { PagedList } from '../ui/PagedList';
import { PrivateNote } from '../watchlist/PrivateNote';
import { ProspectButtons } from '../watchlist/ProspectButtons';
import { ComparisonRow } from './ComparisonRow';
import { ComparisonTable } from './ComparisonTable';

interface Props extends Pick<
  ComponentProps<typeof PagedList<Card>>,
  'query' | 'empty' | 'header' | 'footer'
> {
  label: string;
  /** What a search already asks for is not said again on each card. */
  showSport?: boolean;
  showBranch?: boolean;
}

const PersonRow = memo(function PersonRow({ card, actions }: { card: Card; actions: number }): ReactElement {
  return (
    <ComparisonRow card={card} actionCount={actions} actions={<ProspectButtons bare card={card} />}>
      {card.note && <PrivateNote card={card} />}
    </ComparisonRow>
  );
});

/** Cards as rows on a phone, and as a table in a wide window. The header is the phone's alone. */
export function PeopleList({
  label,
  showSport = false,
  showBranch = true,
  header,
  ...list
}: Props): ReactElement {
  const actions = useMe().accountType === 'club' ? 2 : 0;
  return useIsWide() ? (
    <ComparisonTable
      {...list}
      label={label}
      actions={actions}
      renderItem={(card) => <PersonRow card={card} actions={actions} />}
    />
  ) : (
    <PagedList
      {...list}
      header={header}
      underHeader={5}
      keyboardDismissMode="on-drag"
      renderItem={(card) => <ResultRow card={card} showSport={showSport} showBranch={showBranch} />}
    />
  );
}
