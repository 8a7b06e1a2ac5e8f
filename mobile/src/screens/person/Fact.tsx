import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';

export function Fact({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  return value ? (
    <Row gap="md">
      <Icon name={icon} />
      <Column grow>
        <Words look="caption">{label}</Words>
        <Words selectable>{value}</Words>
      </Column>
    </Row>
  ) : null;
}
