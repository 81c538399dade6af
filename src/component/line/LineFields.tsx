import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import type { Category } from '../../../core/contract/lines';
import { formatCounter } from '../../utils/formatCounter';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { categoryOptions } from './categories';

export interface LineWords {
  title: string;
  category: Category | undefined;
  description: string;
}

interface Props {
  value: LineWords;
  errors?: Record<string, string>;
  onChange: (change: Partial<LineWords>) => void;
  /** More required fields, drawn ahead of the optional description. */
  children?: ReactNode;
}

/** The fields that say what a line is for. */
export function LineFields({ value, errors = {}, onChange, children }: Props): ReactElement {
  return (
    <>
      <Field
        label="What is it for?"
        placeholder="Croissant drop"
        value={value.title}
        counter={formatCounter(value.title, LIMITS.title)}
        error={errors.title}
        onChangeText={(title) => onChange({ title })}
      />
      <View>
        <Text variant="label">Category</Text>
        <ChipRow
          wrap
          label="Category"
          options={categoryOptions}
          value={value.category}
          onChange={(category) => onChange({ category })}
        />
        <FieldError message={errors.category} />
      </View>
      {children}
      <Field
        multiline
        label="Description (optional)"
        placeholder="Where it starts, when it sells out"
        value={value.description}
        counter={formatCounter(value.description, LIMITS.description)}
        error={errors.description}
        onChangeText={(description) => onChange({ description })}
      />
    </>
  );
}
