import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { color, radius, space, typography } from '@/constants/theme';
import { useSpokenError } from '@/platform/spokenError';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  /** Marks a value that members do not see. */
  isPrivate?: boolean;
}

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isPrivate,
  noteId,
  children,
}: FieldLabels & { noteId: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useSpokenError(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Row wrap>
        <Text look="label">{label}</Text>
        {isPrivate && <Badge icon="lock" label={t('person.private')} />}
      </Row>
      {children}
      {error ? (
        <Text
          key="error"
          id={noteId}
          role="alert"
          accessibilityLiveRegion="polite"
          look="label"
          tone="danger"
        >
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} look="caption">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function Input({
  isInvalid,
  noteId,
  style,
  ...props
}: InputProps & { isInvalid?: boolean; noteId?: string }): ReactElement {
  const forBrowsers = { 'aria-invalid': isInvalid, 'aria-describedby': noteId };
  return (
    <TextInput
      placeholderTextColor={color.quiet}
      style={[
        boxStyles.box,
        styles.input,
        props.multiline && styles.multiline,
        isInvalid && boxStyles.invalid,
        style,
      ]}
      {...forBrowsers}
      {...props}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  isPrivate,
  ...props
}: FieldLabels & InputProps): ReactElement {
  const noteId = useId();
  return (
    <Field label={label} hint={hint} error={error} isPrivate={isPrivate} noteId={noteId}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        noteId={error || hint ? noteId : undefined}
        {...props}
      />
    </Field>
  );
}

/** The outline of anything that a form asks for. */
export const boxStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.input,
    backgroundColor: color.card,
  },
  invalid: { borderColor: color.danger, borderWidth: 2 },
});

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    // With one, iOS sets a single line off centre and clips a long one.
    lineHeight: undefined,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
