import type { en } from './locales/en';

/** Adds the plural forms that English lacks as optional keys. */
type Translated<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
} & {
  [
    Key in keyof Texts as Key extends `${infer Base}_other` ? `${Base}_${'few' | 'many'}` : never
  ]?: string;
};

/** The texts of one language, which has every key that English has. */
export type Translation = Translated<typeof en>;
