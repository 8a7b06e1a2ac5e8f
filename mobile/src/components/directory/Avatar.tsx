import { initials, type Named } from '@church-directory/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { avatarColors, color, radius } from '@/constants/theme';
import { usePhoto } from '@/hooks/usePhoto';
import { FillingImage } from '@/platform/FillingImage';
import { LeanView, LeanText } from '@/platform/lean';
import { fontFamily } from '@/platform/typeface';

const THUMBNAIL_UP_TO = 64;

function colorOf(id: string): string | undefined {
  let sum = 0;
  for (let at = 0; at < id.length; at++) sum += id.charCodeAt(at);
  return avatarColors[sum % avatarColors.length];
}

function Portrait({ photoUrl, size }: { photoUrl: string; size: number }): ReactElement | null {
  const source = usePhoto(photoUrl, size <= THUMBNAIL_UP_TO ? 'thumbnail' : 'full');
  return source ? <FillingImage source={source} /> : null;
}

/** A person's photo, over the initials that show until it does. The name always stands beside it. */
export function Avatar({
  person,
  size = 44,
}: {
  person: Named & { id: string; photoUrl?: string | null };
  size?: number;
}): ReactElement {
  return (
    <LeanView
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colorOf(person.id) }]}
    >
      <LeanText allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {initials(person)}
      </LeanText>
      {person.photoUrl ? <Portrait photoUrl={person.photoUrl} size={size} /> : null}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  initials: { fontFamily, fontWeight: '700', color: color.card },
});
