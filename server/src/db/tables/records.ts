export type RecordsTables = Record<never, never>;
