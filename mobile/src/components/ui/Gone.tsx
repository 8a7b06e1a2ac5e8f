import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder } from './Placeholder';

/** For an address or an open screen whose record is not in the copy. */
export function Gone({ what }: { what: 'Person' | 'Family' | 'Group' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon="help-circle"
      title={t(`directory.gone.${what}`)}
      message={t('directory.goneHint')}
    />
  );
}
