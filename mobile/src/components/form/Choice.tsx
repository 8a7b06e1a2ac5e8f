import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isLabelHidden?: boolean;
}

/** One of a few options, as chips. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLabelHidden,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text look="label">{label}</Text>}
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
