import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

type SearchFieldProps = TextInputProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
  return (
    <TextInput
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      action={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
