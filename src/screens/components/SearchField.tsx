import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            iconSize={20}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
