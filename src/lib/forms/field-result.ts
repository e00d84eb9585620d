/** A parsed form field. `error` is the message that the user sees beside the field. */
export type FieldResult<T> = { value: T } | { error: string };
