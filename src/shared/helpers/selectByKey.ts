/** Selects one of `options` by hashing `key`, so a key always gets the same option. */
export function selectByKey<Option>(options: readonly [Option, ...Option[]], key: string): Option {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return options[hash % options.length] ?? options[0];
}
