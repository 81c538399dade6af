import type { ReactElement } from 'react';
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
  /** The title was filled in for the user, so typing replaces it. */
  isTitleSuggested?: boolean;
}

/** The fields that say what a line is for. */
export function LineFields({
  value,
  errors = {},
  onChange,
  isTitleSuggested,
}: Props): ReactElement {
  return (
    <>
      <Field
        label="What is it for?"
        placeholder="Croissant drop"
        value={value.title}
        selectTextOnFocus={isTitleSuggested}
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
