import { useState, type ReactElement, type ReactNode } from 'react';
import { useCareerTexts } from '../../i18n/career';
import { Button } from '../ui/Button';

const STEP = 40;

interface Props<Item> {
  items: Item[];
  first: number;
  children: (shown: Item[]) => ReactNode;
}

/** For a long list inside a scrolling page, where it cannot be virtualised. */
export function ShownInSteps<Item>({ items, first, children }: Props<Item>): ReactElement {
  const t = useCareerTexts();
  const [count, setCount] = useState(first);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          compact
          variant="secondary"
          label={t('showMore', { count: items.length - count })}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
}
