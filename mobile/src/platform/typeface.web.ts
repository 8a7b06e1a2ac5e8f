import regular from '@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf';
import semiBold from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import bold from '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
import black from '@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf';

export const fontFamily = 'Nunito, system-ui, sans-serif';

/** One family with real weights, so that scripts Nunito lacks are bold where they should be. */
export function loadTypeface(): void {
  for (const [weight, url] of Object.entries({
    400: regular,
    600: semiBold,
    700: bold,
    900: black,
  })) {
    document.fonts.add(new FontFace('Nunito', `url("${url}")`, { weight, display: 'swap' }));
  }
}

/** Only `rem` follows a browser's text size. react-native-web passes it on; its types know numbers only. */
export function textUnits(points: number): number {
  return `${points / 16}rem` as unknown as number;
}
