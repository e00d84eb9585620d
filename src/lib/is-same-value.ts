/** Compares two JSON-serialisable values whose keys were created in the same order. */
export function isSameValue<T>(left: T, right: T): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}
