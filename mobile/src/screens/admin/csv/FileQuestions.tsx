import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { formatDate } from '@/i18n/dates';
import type { Draft, ImportFlow } from './useImport';

/** The text that asks for the first answer still missing. */
export function unansweredQuestion({
  preview,
}: Draft): 'csv.needsEncoding' | 'csv.needsDateOrder' | undefined {
  if (preview.encodingQuestion && !preview.answers.encoding) return 'csv.needsEncoding';
  if (preview.dateQuestion && !preview.answers.dateOrder) return 'csv.needsDateOrder';
  return undefined;
}

/** What the file cannot tell by itself, asked with examples from it. */
export function FileQuestions({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { encodingQuestion, dateQuestion, answers, statuses } = draft.preview;

  function setListed(changed: string, isListed: boolean): void {
    const archived = statuses.filter(({ status, isArchived }) =>
      status === changed ? !isListed : isArchived,
    );
    flow.reread({ archivedStatuses: archived.map(({ status }) => status) });
  }

  return (
    <>
      {encodingQuestion && (
        <Card>
          <Choice
            label={t('csv.encodingQuestion')}
            options={encodingQuestion.map(({ encoding, sample }) => ({
              value: encoding,
              label: sample,
            }))}
            value={answers.encoding}
            onChange={(encoding) => flow.reread({ encoding })}
          />
          <Text look="caption">{t('csv.encodingHint')}</Text>
        </Card>
      )}
      {dateQuestion && (
        <Card>
          <Choice
            label={t('csv.dateQuestion', { line: dateQuestion.line, value: dateQuestion.value })}
            options={dateQuestion.readings.map(({ order, date }) => ({
              value: order,
              label: formatDate(date),
            }))}
            value={answers.dateOrder}
            onChange={(dateOrder) => flow.reread({ dateOrder })}
          />
          <Text look="caption">{t('csv.dateHint')}</Text>
        </Card>
      )}
      {statuses.length > 0 && (
        <Card>
          <Text look="label">{t('csv.statusQuestion')}</Text>
          {statuses.map(({ status, people, isArchived }) => (
            <Toggle
              key={status}
              label={status}
              detail={t('csv.rowCount', { count: people })}
              isOn={!isArchived}
              onChange={(isListed) => setListed(status, isListed)}
            />
          ))}
          <Text look="caption">{t('csv.statusHint')}</Text>
        </Card>
      )}
    </>
  );
}
