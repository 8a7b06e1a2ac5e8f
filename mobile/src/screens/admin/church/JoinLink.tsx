import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fetchJoinLink, fetchJoinNotice } from '@/api/printing';
import { Banner } from '@/components/ui/Banner';
import { Fetched } from '@/components/ui/Fetched';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color } from '@/constants/theme';
import { localPaper, PrintButton } from '../printing/PrintButton';

const QR_SIDE = 180;

export function JoinLink({ joinCode }: { joinCode: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['admin', 'joinLink', joinCode], queryFn: fetchJoinLink });
  return (
    <Fetched query={query}>
      {({ link, qrCode }) => (
        <>
          <View accessible role="img" aria-label={t('printing.qrCode')}>
            <Svg width={QR_SIDE} height={QR_SIDE} viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}>
              <Path d={qrCode.path} fill={color.ink} />
            </Svg>
          </View>
          <Text look="label" selectable>
            {link}
          </Text>
          {link.startsWith('http://localhost') ? (
            <Banner mood="warning" message={t('printing.onlyHere')} />
          ) : (
            <Text tone="quiet">{t('printing.linkHint')}</Text>
          )}
          <Row>
            <PrintButton
              kind="secondary"
              label={t('printing.printNotice')}
              paper={localPaper()}
              fetchPage={fetchJoinNotice}
            />
          </Row>
        </>
      )}
    </Fetched>
  );
}
