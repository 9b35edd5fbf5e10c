/** Why a record is turned down, and what each refusal tells. */
export interface RecordRefusals {
  /** `name` is that of the record which already has the value. */
  duplicate: {field: string; id: string; name: string};
  photos_full: {limitMb: number};
}
