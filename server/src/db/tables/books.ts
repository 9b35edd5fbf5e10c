export type BooksTables = Record<never, never>;
