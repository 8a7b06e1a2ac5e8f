import { hideableFields, roles, type FieldVisibility } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchVisibility, setVisibility } from '@/api/admin';
import { Card } from '@/components/ui/Card';
import { askFirst } from '@/components/ui/Confirmations';
import { Fetched } from '@/components/ui/Fetched';
import { Page } from '@/components/ui/Page';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { Text } from '@/components/ui/Text';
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
        title: t('admin.hideBirthdaysTitle'),
        message: t('admin.hideBirthdaysMessage'),
        action: t('admin.hideBirthdays'),
      }));
    if (agreed) await setVisibility({ field, role, visible: isOn });
  });
  const state = role === 'admin' ? 'always' : visible ? 'visible' : 'hidden';
  return (
    <Column role="cell" grow style={styles.cell}>
      <Toggle
        label={t(`admin.canSee.${role}`, { field: t(`common.field.${field}`) })}
        isLabelHidden
        isOn={visible}
        disabled={role === 'admin'}
        onChange={change.run}
      />
      <Text look="caption">{change.isBusy ? t('admin.saving') : t(`admin.${state}`)}</Text>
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
            <Text look="caption">{t('admin.field')}</Text>
          </Column>
          <Row style={rolesShare}>
            {roles.map((role) => (
              <Column key={role} role="columnheader" grow style={styles.cell}>
                <Text look="caption">{t(`admin.seenBy.${role}`)}</Text>
              </Column>
            ))}
          </Row>
        </Row>
        {hideableFields.map((field) => (
          <Row key={field} role="row" wrap style={styles.row}>
            <Column role="rowheader" style={fieldShare}>
              <Text look="label">{t(`common.field.${field}`)}</Text>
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
      <Text tone="quiet">{t('admin.visibilityIntro')}</Text>
      <Fetched query={query}>{(visibility) => <Grid visibility={visibility} />}</Fetched>
    </Page>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.sm },
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: color.divider },
  cell: { alignItems: 'center' },
});
