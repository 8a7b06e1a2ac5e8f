import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';

export function IconFact({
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
        <Fact label={label} value={value} />
      </Column>
    </Row>
  ) : null;
}
