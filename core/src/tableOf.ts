/** Builds a record that has every one of `keys`, which `Object.fromEntries` cannot promise to the type checker. */
export function tableOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const table = {} as Record<Key, Value>;
  keys.forEach((key, index) => {
    table[key] = valueOf(key, index);
  });
  return table;
}
