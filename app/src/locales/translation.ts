type Singular = `${string}_one`;

/** The same keys as the English source. Chinese has no singular, so those forms may be left out. */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, Singular>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & {[Key in Extract<keyof Source, Singular>]?: string};
