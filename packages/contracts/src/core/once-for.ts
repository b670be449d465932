/** Builds a value once for each object, and keeps it only as long as that object lives. */
export function onceFor<Key extends object, Value>(build: (key: Key) => Value) {
  const built = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}
