import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/i18n/dates';
import type { Draft, ImportFlow } from './useImport';

/** The text that asks for the first answer still missing. */
export function unansweredQuestion({
  preview,
  options,
}: Draft): 'csv.needsEncoding' | 'csv.needsDateOrder' | undefined {
  if (preview.encodingQuestion && !options.encoding) return 'csv.needsEncoding';
  if (preview.dateQuestion && !options.dateOrder) return 'csv.needsDateOrder';
  return undefined;
}

/** What the file cannot tell by itself, asked with examples from it. */
export function FileQuestions({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { encodingQuestion, dateQuestion } = draft.preview;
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
            value={draft.options.encoding}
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
            value={draft.options.dateOrder}
            onChange={(dateOrder) => flow.reread({ dateOrder })}
          />
          <Text look="caption">{t('csv.dateHint')}</Text>
        </Card>
      )}
    </>
  );
}
