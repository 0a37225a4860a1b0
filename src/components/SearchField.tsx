import { type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();

  return (
    <View style={styles.frame}>
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <View style={styles.accessory}>
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
