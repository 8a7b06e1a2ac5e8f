import type { PaperSize } from '@church-directory/core';
import { useFocusEffect } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { printer } from '@/platform/printer';

/** Where offices buy Letter. Everywhere else it is A4. */
const LETTER_REGIONS = 'US CA MX PR GT SV NI CR PA DO CO VE CL PH'.split(' ');

export function localPaper(): PaperSize {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? 'US') ? 'letter' : 'a4';
}

interface PrintButtonProps {
  label: string;
  kind?: 'secondary';
  paper: PaperSize;
  fetchPage: (paper: PaperSize) => Promise<string>;
}

export function PrintButton({ paper, fetchPage, ...button }: PrintButtonProps): ReactElement {
  const printing = useAction(async () => printer.print(await fetchPage(paper), paper));
  // Not sooner: a phone's browser reads the page again whenever a print option is changed.
  useFocusEffect(useCallback(() => () => printer.clear(), []));
  return <Button icon="printer" isBusy={printing.isBusy} onPress={printing.run} {...button} />;
}
