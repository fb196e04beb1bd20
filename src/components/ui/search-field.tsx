import type { ReactElement } from 'react';

import { TextField, type FieldAction, type TextFieldProps } from './text-field';
import { useIsSingleColumn } from './use-is-single-column';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  actions = [],
  placeholder,
  ...props
}: SearchFieldProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const clearAction: FieldAction = {
    icon: 'close-circle',
    label: 'Clear search',
    onPress: () => props.onChangeText(''),
  };
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={isSingleColumn ? 'Search' : placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      actions={props.value ? [clearAction, ...actions] : actions}
      {...props}
    />
  );
}
