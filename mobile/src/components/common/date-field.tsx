import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { maskDateInput, parseDateInput } from '@/utils/date-input';

import { TextField, type TextFieldProps } from './text-field';

export interface DateFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText'> {
  /** YYYY-MM-DD once complete; until then, the text typed so far. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');

  function handleChangeText(input: string): void {
    const text = maskDateInput(input);
    setTypedText(text);
    onChange(parseDateInput(text));
  }

  return (
    <TextField
      inputMode="numeric"
      placeholder={t('common.datePlaceholder')}
      value={parseDateInput(typedText) === value ? typedText : maskDateInput(value)}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}
