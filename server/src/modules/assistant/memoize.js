/** Returns `compute`, with its result cached for as long as its first argument, an object, lives. */
export function memoizeByObject(compute) {
  const resultsByObject = new WeakMap();
  return (object, ...otherArguments) => {
    if (!resultsByObject.has(object)) {
      resultsByObject.set(object, compute(object, ...otherArguments));
    }
    return resultsByObject.get(object);
  };
}
