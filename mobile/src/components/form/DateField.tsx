import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isDayWrittenFirst } from '@/i18n/dates';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Field, Input, type FieldLabels, type InputProps } from './Field';

type Boxes = Record<'year' | 'month' | 'day', string>;

function boxesOf(date: string): Boxes {
  const [, year = '', month = '', day = ''] = /^(\d*)-?-(\d*)-(\d*)$/.exec(date) ?? [];
  return { year, month: month.replace(/^0/, ''), day: day.replace(/^0/, '') };
}

/** Half a date comes out as text that the schema refuses, never as no date. */
function dateOf({ year, month, day }: Boxes): string {
  return year + month + day === ''
    ? ''
    : `${year || '-'}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

interface DateFieldProps
  extends FieldLabels, Pick<InputProps, 'ref' | 'onSubmitEditing' | 'editable'> {
  /** A calendar date, or empty. */
  value: string;
  onChange: (date: string) => void;
}

/** Three labelled boxes: quicker than a calendar for a date decades back, and the year can be left out. */
export function DateField({
  label,
  hint,
  error,
  isPrivate,
  value,
  onChange,
  ref,
  ...props
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const [typed, setTyped] = useState(() => boxesOf(value));
  const boxes = dateOf(typed) === value ? typed : boxesOf(value);
  const order: (keyof Boxes)[] = isDayWrittenFirst()
    ? ['day', 'month', 'year']
    : ['month', 'day', 'year'];

  function type(box: keyof Boxes, text: string) {
    const changed = { ...boxes, [box]: text.replace(/\D/g, '') };
    setTyped(changed);
    onChange(dateOf(changed));
  }

  return (
    <Field label={label} hint={hint} error={error} isPrivate={isPrivate} noteId={noteId}>
      <Row style={styles.boxes}>
        {order.map((box) => (
          <Column key={box} style={box === 'year' ? styles.wide : styles.narrow}>
            <Text look="caption" aria-hidden>
              {t(`common.${box}`)}
            </Text>
            <Input
              ref={box === order[0] ? ref : undefined}
              aria-label={`${label}: ${t(`common.${box}`)}`}
              inputMode="numeric"
              maxLength={box === 'year' ? 4 : 2}
              value={boxes[box]}
              onChangeText={(text) => type(box, text)}
              isInvalid={Boolean(error)}
              noteId={error || hint ? noteId : undefined}
              {...props}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { maxWidth: 340 },
  narrow: { flex: 2 },
  wide: { flex: 3 },
});
