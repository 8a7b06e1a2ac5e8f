import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Loading, Placeholder } from '@/components/ui/Placeholder';
import { Column, Row } from '@/components/ui/Stack';
import { useLayout } from '@/hooks/useLayout';
import { useSync } from '@/stores/copy/sync';

/** The id with which an editor creates. */
export const NEW = 'new';

interface EditorPageProps {
  title: string;
  /** The cards that stand beside the form on a wide screen, and under it on a phone. */
  aside?: ReactNode;
  children: ReactNode;
}

export function EditorPage({ title, aside, children }: EditorPageProps): ReactElement {
  const isWide = useLayout().hasTwoPanes && Boolean(aside);
  return (
    <Page title={title} width={isWide ? 'wide' : 'text'} needsConnection>
      <Row gap="lg" style={isWide ? styles.beside : styles.stacked}>
        <Column gap="lg" grow={isWide}>
          {children}
        </Column>
        {aside ? (
          <Column gap="lg" grow={isWide}>
            {aside}
          </Column>
        ) : null}
      </Row>
    </Page>
  );
}

export function MissingRecord({
  title,
  onLeave,
}: {
  title: string;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isSyncing = useSync((sync) => sync.isSyncing);
  return (
    <Page title={title} needsConnection>
      {isSyncing ? (
        <Loading />
      ) : (
        <Placeholder
          icon="help-circle"
          title={t('editors.missing')}
          message={t('editors.missingHint')}
        >
          <Button label={t('editors.toList')} onPress={onLeave} />
        </Placeholder>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
