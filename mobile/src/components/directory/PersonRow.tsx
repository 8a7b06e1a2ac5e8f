import { fullName, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { ListRow } from '@/components/ui/ListRow';

export function PersonRow({
  person,
  detail,
  onPress,
}: {
  person: Person;
  detail?: string;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={fullName(person)}
      detail={detail}
      start={<Avatar person={person} />}
      onPress={onPress}
    />
  );
}
