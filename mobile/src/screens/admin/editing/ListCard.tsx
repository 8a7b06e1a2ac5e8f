import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const ROWS_AT_A_TIME = 50;

interface ListCardProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  whenEmpty: string;
  /** The buttons that add to the list. They stand above it, where a long list cannot push them away. */
  children: ReactNode;
}

export function ListCard<Item>({
  title,
  items,
  renderItem,
  whenEmpty,
  children,
}: ListCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Card title={title}>
      <Row wrap>{children}</Row>
      {items.length === 0 && <Text tone="quiet">{whenEmpty}</Text>}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('editors.showMore', { shown, total: items.length })}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
