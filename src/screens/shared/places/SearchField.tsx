import type { ComponentProps, ReactElement } from 'react';
import { LIMITS } from '../../../../core/contract/limits';
import { Field } from '../../../component/ui/Field';
import { IconButton } from '../../../component/ui/IconButton';

type Props = ComponentProps<typeof Field> & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactElement {
  const clear = (): void => props.onChangeText('');
  return (
    <Field
      icon="search"
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={LIMITS.searchChars}
      trailing={
        props.value !== '' && (
          <IconButton icon="close-circle" label="Clear" color="muted" onPress={clear} />
        )
      }
      {...props}
    />
  );
}
