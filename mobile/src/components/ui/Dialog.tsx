import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { useClosedByBack } from '@/platform/dialogHistory';
import { useDialogTurn } from '@/platform/dialogTurn';
import { IconButton } from './Button';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** For content that scrolls by itself: the dialog takes all the height it may. */
  holdsList?: boolean;
  /** The browser's Back goes to the screen behind, which has a use for it. */
  passesBackOn?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. Escape and Back close it. */
export function Dialog({
  title,
  onClose,
  holdsList,
  passesBackOn,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const hasTurn = useDialogTurn();
  useClosedByBack(passesBackOn ? undefined : onClose);
  return (
    <Modal
      visible={hasTurn}
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <Card
          style={[
            styles.dialog,
            holdsList && styles.tall,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
          ]}
        >
          <Row>
            <Column grow>
              <Text look="heading" level={2} numberOfLines={4}>
                {title}
              </Text>
            </Column>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {holdsList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column gap="lg">{children}</Column>
            </ScrollView>
          )}
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: color.shade,
  },
  dialog: { width: '100%', maxWidth: 520, flexShrink: 1 },
  tall: { flex: 1, maxHeight: 720 },
});
