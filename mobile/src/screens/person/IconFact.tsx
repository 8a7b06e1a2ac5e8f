import type { ReactElement } from 'react';
import { Fact } from '@/components/Fact';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';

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
