/** Returns a function that calls `compute` once for each distinct argument. */
export function memoize(compute) {
  const resultsByArgument = new Map();
  return (argument) => {
    if (!resultsByArgument.has(argument)) resultsByArgument.set(argument, compute(argument));
    return resultsByArgument.get(argument);
  };
}
