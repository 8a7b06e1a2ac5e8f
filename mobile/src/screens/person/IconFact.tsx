import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { PrivateMark } from './PrivateMark';

export function IconFact({
  icon,
  label,
  value,
  isPrivate,
}: {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  isPrivate?: boolean;
}): ReactElement | null {
  return value ? (
    <Row gap="md">
      <Icon name={icon} />
      <Column grow gap="xs">
        <Fact label={label} value={value} />
        {isPrivate && (
          <Row>
            <PrivateMark />
          </Row>
        )}
      </Column>
    </Row>
  ) : null;
}
