import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';
import { Words } from './Words';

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
        <Words look="title">{title}</Words>
        {detail ? <Words look="caption">{detail}</Words> : null}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
          {!end && <Icon name="chevron-right" tone="outline" />}
        </Touchable>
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
