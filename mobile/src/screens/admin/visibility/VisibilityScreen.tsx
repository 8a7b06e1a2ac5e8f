import { hideableFields, roles, type FieldVisibility } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchVisibility, setVisibility } from '@/api/administration';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Confirmations';
import { Fetched } from '@/components/Fetched';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Toggle } from '@/components/Toggle';
import { Words } from '@/components/Words';
import { color, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useTextShare } from '../useTextShare';

function VisibilitySwitch({ field, role, visible }: FieldVisibility): ReactElement {
  const { t } = useTranslation();
  const change = useAction(async (isOn: boolean) => {
    const agreed =
      isOn ||
      field !== 'birthday' ||
      (await askFirst({
        title: t('office.hideBirthdaysTitle'),
        message: t('office.hideBirthdaysMessage'),
        action: t('office.hideBirthdays'),
      }));
    if (agreed) await setVisibility({ field, role, visible: isOn });
  });
  const state = role === 'admin' ? 'always' : visible ? 'visible' : 'hidden';
  return (
    <Column role="cell" grow style={styles.cell}>
      <Toggle
        label={t(`office.canSee.${role}`, { field: t(`common.field.${field}`) })}
        isLabelHidden
        isOn={visible}
        disabled={role === 'admin'}
        onChange={change.run}
      />
      <Words look="caption">{change.isBusy ? t('office.saving') : t(`office.${state}`)}</Words>
    </Column>
  );
}

function Grid({ visibility }: { visibility: FieldVisibility[] }): ReactElement {
  const { t } = useTranslation();
  const fieldShare = useTextShare(96);
  const rolesShare = useTextShare(140);
  return (
    <Card>
      <Column role="table" aria-label={t('screens.Visibility')}>
        <Row role="row" wrap style={styles.headings}>
          <Column role="columnheader" style={fieldShare}>
            <Words look="caption">{t('office.field')}</Words>
          </Column>
          <Row style={rolesShare}>
            {roles.map((role) => (
              <Column key={role} role="columnheader" grow style={styles.cell}>
                <Words look="caption">{t(`office.seenBy.${role}`)}</Words>
              </Column>
            ))}
          </Row>
        </Row>
        {hideableFields.map((field) => (
          <Row key={field} role="row" wrap style={styles.row}>
            <Column role="rowheader" style={fieldShare}>
              <Words look="label">{t(`common.field.${field}`)}</Words>
            </Column>
            <Row style={rolesShare}>
              {visibility
                .filter((cell) => cell.field === field)
                .map((cell) => (
                  <VisibilitySwitch key={cell.role} {...cell} />
                ))}
            </Row>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function VisibilityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['admin', 'visibility'], queryFn: fetchVisibility });
  return (
    <Page title={t('screens.Visibility')} needsConnection={query.data !== undefined}>
      <Words tone="quiet">{t('office.visibilityIntro')}</Words>
      <Fetched query={query}>{(visibility) => <Grid visibility={visibility} />}</Fetched>
    </Page>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.sm },
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: color.divider },
  cell: { alignItems: 'center' },
});
