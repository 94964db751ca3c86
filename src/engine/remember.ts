interface Store<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The value that a Map or a WeakMap keeps under `key`, which is made the first time. */
export function remember<Key, Value>(kept: Store<Key, Value>, key: Key, make: (key: Key) => Value): Value {
  let value = kept.get(key);
  if (value === undefined) kept.set(key, (value = make(key)));
  return value;
}
