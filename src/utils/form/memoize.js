/** Builds once for each key, so that a list of options stays the same array from key to key. */
export function memoize(build) {
  const [byValue, byObject] = [new Map(), new WeakMap()];
  return key => {
    const built = typeof key === 'object' ? byObject : byValue;
    if (!built.has(key)) {
      built.set(key, build(key));
    }
    return built.get(key);
  };
}
