import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows `label` as the placeholder. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSoft"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
