import type { ReactElement } from 'react';
import { Column } from './Stack';
import { Words } from './Words';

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
      <Words look="caption">{label}</Words>
      <Words selectable tone={isEmpty ? 'quiet' : undefined}>
        {value}
      </Words>
    </Column>
  );
}
