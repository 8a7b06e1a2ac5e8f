import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { Card } from './Card';
import { Logo } from './Logo';
import { Text } from './Text';

/** The frame of the screens that come before the directory: one card under the logo. */
export function WelcomePage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Logo size={64} />
          <Text look="pageTitle" level={1} centered>
            {title}
          </Text>
          <Card style={styles.card}>{children}</Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.ground },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  card: { width: '100%', maxWidth: 440, gap: space.lg, padding: space.xl },
});
