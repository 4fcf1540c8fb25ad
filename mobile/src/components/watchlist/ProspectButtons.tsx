import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { IconButton } from '../ui/IconButton';
import { useProspectActions } from './useProspectActions';

interface Props {
  card: Card;
  bare?: boolean;
}

function Buttons({ card, bare }: Props): ReactElement {
  const { watch, invite, sheet } = useProspectActions(card);
  return (
    <>
      <IconButton {...watch} bare={bare} ink={card.watched ? 'accentText' : 'text'} />
      <IconButton {...invite} bare={bare} />
      {sheet}
    </>
  );
}

/** Watch and invite, for a club that looks at a person. Anyone else gets nothing. */
export function ProspectButtons(props: Props): ReactElement | null {
  return useMe().accountType === 'club' && props.card.accountType !== 'club' ? <Buttons {...props} /> : null;
}
