import { personDetailFields, valuesAfter } from '@church-directory/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/directory/Photo';
import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, radius, space } from '@/constants/theme';
import { formatDetail } from '@/i18n/personDetail';
import type { Pending } from './decide';

type Side = 'now' | 'requested';

function SideBySide({
  label,
  renderSide,
}: {
  label: string;
  renderSide: (side: Side) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text look="label">{label}</Text>
      <Row style={styles.sides}>
        {(['now', 'requested'] as const).map((side) => (
          <Column key={side} grow gap="xs" style={[styles.side, styles[side]]}>
            <Text look="caption">{t(`inbox.${side}`)}</Text>
            {renderSide(side)}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** Each field of a request, as it is now and as approving would leave it. */
export function Difference({ request }: { request: Pending<'changeRequests'> }): ReactElement {
  const { t } = useTranslation();
  const { person, photoFamily, changes } = request;
  const values = { now: person, requested: valuesAfter(changes, person) };
  const photos = [
    { label: t('profile.photo'), now: person.photoUrl, requested: changes.photoUrl },
    {
      label: photoFamily ? t('inbox.photoOfFamily', photoFamily) : t('profile.familyPhoto'),
      now: photoFamily?.photoUrl,
      requested: changes.familyPhotoUrl,
    },
  ];
  const empty = <Text tone="quiet">{t('inbox.none')}</Text>;
  return (
    <>
      {personDetailFields
        .filter((field) => field in values.requested)
        .map((field) => (
          <SideBySide
            key={field}
            label={t(`common.field.${field}`)}
            renderSide={(side) => {
              const text = formatDetail(field, values[side][field]);
              return text ? <Text selectable>{text}</Text> : empty;
            }}
          />
        ))}
      {photos
        .filter(({ requested }) => requested)
        .map(({ label, ...photoUrls }) => (
          <SideBySide
            key={label}
            label={label}
            renderSide={(side) =>
              photoUrls[side] ? (
                <Photo label={`${label}: ${t(`inbox.${side}`)}`} photoUrl={photoUrls[side]} />
              ) : (
                empty
              )
            }
          />
        ))}
      {changes.familyPhotoUrl && photoFamily?.id !== person.familyId ? (
        <Banner
          mood="warning"
          message={photoFamily ? t('inbox.leftFamily', photoFamily) : t('inbox.familyRemoved')}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { padding: space.sm, borderRadius: radius.input },
  now: { backgroundColor: color.ground },
  requested: { backgroundColor: color.paleSuccess },
});
