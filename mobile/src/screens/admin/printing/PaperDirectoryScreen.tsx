import { paperSizes, type Group } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPaperDirectory } from '@/api/printing';
import { Choice } from '@/components/form/Choice';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GroupChoice } from '../GroupChoice';
import { localPaper, PrintButton } from './PrintButton';

export function PaperDirectoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group | null>(null);
  const [paper, setPaper] = useState(localPaper);
  return (
    <Page title={t('screens.PaperDirectory')} needsConnection>
      <Card>
        <Text>{t('printing.intro')}</Text>
        <GroupChoice label={t('printing.who')} group={group} onChange={setGroup} />
        <Choice
          label={t('printing.paper')}
          options={paperSizes.map((value) => ({ value, label: t(`printing.size.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
        <Row>
          <PrintButton
            label={t('printing.print')}
            paper={paper}
            fetchPage={() => fetchPaperDirectory(paper, group?.id)}
          />
        </Row>
        <Text tone="quiet">{t('printing.pdfHint')}</Text>
      </Card>
    </Page>
  );
}
