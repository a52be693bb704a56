/** Returns a function that calls `compute` only when an argument differs from the previous call. */
export function memoizeLast(compute) {
  let lastCall = null;
  return (...args) => {
    if (!lastCall || args.some((argument, index) => argument !== lastCall.args[index])) {
      lastCall = { args, result: compute(...args) };
    }
    return lastCall.result;
  };
}
