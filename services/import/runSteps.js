import { createProgressReporter } from './createProgressReporter';

// `steps` is a generator that yields its progress, such as the one of `mapInSteps`.

/** Runs `steps` to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** As `runSteps`, but yields to the event loop. `options` is `{ onProgress, signal }`. */
export async function runStepsAsync(steps, options) {
  const reportProgress = createProgressReporter(options);
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}
