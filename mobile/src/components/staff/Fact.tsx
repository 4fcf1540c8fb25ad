import type { ReactElement } from 'react';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function Fact({
  label,
  value,
  note,
}: {
  label: string;
  value: string | null;
  note?: string;
}): ReactElement | null {
  if (!value) return null;
  return (
    <Column gap="none">
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
      {note && (
        <Text variant="small" ink="warning">
          {note}
        </Text>
      )}
    </Column>
  );
}
