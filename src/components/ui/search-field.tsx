import type { ReactElement } from 'react';

import { TextField, type FieldAction, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ actions = [], ...props }: SearchFieldProps): ReactElement {
  const clearAction: FieldAction = {
    icon: 'close-circle',
    label: 'Clear search',
    onPress: () => props.onChangeText(''),
  };
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      actions={props.value ? [clearAction, ...actions] : actions}
      {...props}
    />
  );
}
