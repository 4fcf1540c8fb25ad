import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useCommonTexts } from '../../i18n/common';
import { Tag } from '../ui/Tag';

const FEW_LEFT = 3;

/** A free club's profile opens, or a free player's offer opens. Invalidate `meQuery` after spending one. */
export function OpensLeft(): ReactElement | null {
  const t = useCommonTexts();
  const { accountType, usage } = useMe();
  if (usage.openLimit === null) return null;
  const kind = accountType === 'club' ? 'profileOpens' : 'offerOpens';
  const left = usage.openLimit - usage[kind];
  return (
    <Tag
      icon="eye-outline"
      tone={left <= FEW_LEFT ? 'warning' : 'neutral'}
      label={t(`${kind}Left`, { left, limit: usage.openLimit })}
    />
  );
}
