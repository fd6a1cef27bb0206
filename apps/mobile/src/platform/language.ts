import { languageSchema } from '@shop/contract/common';
import type { Language } from '@shop/rules/formats';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { createStored } from './stored.ts';

const useChoice = createStored<{ language: Language | null }>(
  'language',
  z.object({ language: languageSchema.nullable() }),
  { language: null },
);
const deviceLanguage: Language = getLocales()[0].languageCode === 'de' ? 'de' : 'en';

export function useLanguage(): Language {
  return useChoice((choice) => choice.language) ?? deviceLanguage;
}

export function chooseLanguage(language: Language): void {
  useChoice.setState({ language });
}

/** Gives a hook for a set of texts, each as [German, English], so that none can lack a translation. */
export function defineTexts<Texts extends Record<string, [unknown, unknown]>>(
  texts: Texts,
): () => { [Key in keyof Texts]: Texts[Key][0] } {
  const column = (index: 0 | 1): unknown =>
    Object.fromEntries(Object.entries(texts).map(([key, pair]) => [key, pair[index]]));
  const byLanguage = { de: column(0), en: column(1) };
  return function useTexts() {
    return byLanguage[useLanguage()] as { [Key in keyof Texts]: Texts[Key][0] };
  };
}
