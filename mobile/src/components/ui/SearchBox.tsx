import { memo, useCallback, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { LeanView } from '@/platform/lean';
import { IconButton } from './Button';
import { Input, type InputProps } from '@/components/form/Field';
import { Icon } from './Icon';

interface SearchBoxProps extends InputProps {
  /** Read by screen readers, and shown in the empty box unless there is a `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const Glass = memo(function Glass(): ReactElement {
  return (
    <LeanView style={styles.glass}>
      <Icon name="search" />
    </LeanView>
  );
});

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <LeanView style={styles.clear}>
      <IconButton icon="x" label={t('directory.clear')} onPress={onPress} />
    </LeanView>
  );
});

export function SearchBox({ label, ref, ...props }: SearchBoxProps): ReactElement {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const { onChangeText } = props;
  const clear = useCallback(() => {
    onChangeText('');
    input.current?.focus();
  }, [onChangeText]);
  return (
    <LeanView style={styles.box}>
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={styles.input}
        {...props}
      />
      <Glass />
      {props.value !== '' && <ClearButton onPress={clear} />}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: TOUCH_TARGET, paddingRight: TOUCH_TARGET, borderRadius: radius.pill },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
