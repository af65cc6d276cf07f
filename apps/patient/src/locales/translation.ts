/** The keys of an English catalog with any text, so that a missing or extra key is a type error. */
export type Translation<Catalog> = {
  [Key in keyof Catalog]: Catalog[Key] extends string ? string : Translation<Catalog[Key]>;
};
