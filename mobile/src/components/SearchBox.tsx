import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { IconButton } from './Button';
import { Input, type InputProps } from './form/Field';
import { Icon } from './Icon';

interface SearchBoxProps extends InputProps {
  /** Read by screen readers, and shown in the empty box unless there is a `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ref, ...props }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const clear = () => {
    props.onChangeText('');
    input.current?.focus();
  };
  return (
    <View style={styles.box}>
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
      <View style={styles.glass}>
        <Icon name="search" />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="x" label={t('directory.clear')} onPress={clear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: TOUCH_TARGET, paddingRight: TOUCH_TARGET, borderRadius: radius.pill },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
