import { I18n } from 'i18n-js';

import { en } from './en';
import { hi } from './hi';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A plain message, or plural forms selected by the `count` value. */
type Message = string | { one: string; other: string };

type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<typeof en>;

/** `values` fills the message's `%{name}` placeholders. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, hi });

export function createTranslator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

export function isTranslationKey(text: string): text is TranslationKey {
  return typeof i18n.get(text) === 'string';
}
