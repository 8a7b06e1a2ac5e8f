import type { ReactElement } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

/** A value under its label. */
export function Fact({
  label,
  value,
  isEmpty,
}: {
  label: string;
  value: string;
  /** The value only says that there is none. */
  isEmpty?: boolean;
}): ReactElement {
  return (
    <Column>
      <Text look="caption">{label}</Text>
      <Text selectable tone={isEmpty ? 'quiet' : undefined}>
        {value}
      </Text>
    </Column>
  );
}
