import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  /** An avatar or an icon. */
  start?: ReactNode;
  /** Badges, or buttons of its own. */
  end?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, start, end, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {start}
      <Column grow>
        <Text look="title">{title}</Text>
        {detail ? <Text look="caption">{detail}</Text> : null}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Pressable onPress={onPress} style={styles.main}>
          {content}
          {!end && <Icon name="chevron-right" tone="outline" />}
        </Pressable>
      ) : (
        <Row style={styles.main} gap="md">
          {content}
        </Row>
      )}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
});
