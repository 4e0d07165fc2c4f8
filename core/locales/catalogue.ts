import * as englishSections from './en';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

type Sections = typeof englishSections;
type CodesOf<Section> = Section extends { problems: infer Problems }
  ? keyof Problems
  : never;

/** The stable code of a refusal: a key under `problems` in any section. */
export type ProblemCode = CodesOf<Sections[keyof Sections]>;

export type Catalogue = Sections & { problems: Record<ProblemCode, string> };

const toCatalogue = (sections: Sections): Catalogue => ({
  ...sections,
  problems: Object.assign(
    {},
    ...Object.values(sections).map(section =>
      'problems' in section ? section.problems : {},
    ),
  ),
});

export const ENGLISH: Catalogue = toCatalogue(englishSections);

export const isProblemCode = (code: string): code is ProblemCode =>
  Object.hasOwn(ENGLISH.problems, code);

/** Hindi loads on demand, which keeps it out of an English reader's first download. */
export const loadCatalogue = async (language: Language): Promise<Catalogue> =>
  language === 'hi' ? toCatalogue(await import('./hi')) : ENGLISH;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
