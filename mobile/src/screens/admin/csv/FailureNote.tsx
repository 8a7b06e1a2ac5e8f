import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ImportFlow } from './useImport';

export function FailureNote({ failure }: Pick<ImportFlow, 'failure'>): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  const { error, retry, refresh } = failure;
  const remedy = retry ?? refresh;
  const label = t(retry ? 'common.retry' : 'csv.previewAgain');
  return (
    <Banner mood="danger" message={messageOf(error)}>
      {remedy && <Button kind="secondary" label={label} onPress={remedy} />}
    </Banner>
  );
}
