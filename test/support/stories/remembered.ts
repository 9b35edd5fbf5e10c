/** Works something out once for each object, which must not change. */
export function remembered(workOut) {
  const known = new WeakMap();
  return subject => {
    if (!known.has(subject)) known.set(subject, workOut(subject));
    return known.get(subject);
  };
}
