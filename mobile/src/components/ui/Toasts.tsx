import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '@/constants/theme';
import { Banner } from './Banner';
import { moods, type Mood } from './moods';

const config: ToastConfig = Object.fromEntries(
  (Object.keys(moods) as Mood[]).map((mood): [Mood, ToastConfig[string]] => [
    mood,
    ({ text1, isVisible }) =>
      isVisible && text1 ? (
        <View style={styles.toast}>
          <Banner message={text1} mood={mood} />
        </View>
      ) : null,
  ]),
);

export function toast(message: string, mood: Mood = 'success'): void {
  Toast.show({ type: mood, text1: message, visibilityTime: mood === 'success' ? 4000 : 8000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactElement {
  return <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 80} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    marginHorizontal: space.lg,
    borderRadius: radius.photo,
    boxShadow: '0 4px 16px rgba(15, 34, 42, 0.25)',
  },
});
