import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** The largest text scale at which every screen's own placeholder fits at 320 pt. */
const MAX_PLACEHOLDER_SCALE = 1.3;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TextField
      placeholder={fontScale > MAX_PLACEHOLDER_SCALE ? 'Search' : placeholder}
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
