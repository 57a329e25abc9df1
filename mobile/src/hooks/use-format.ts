import { useTranslation } from '@/context/language-context';
import { createFormatters, type Formatters } from '@/utils/formatters';

const FORMATTERS = { en: createFormatters('en'), hi: createFormatters('hi') };

export function useFormat(): Formatters {
  return FORMATTERS[useTranslation().language];
}
