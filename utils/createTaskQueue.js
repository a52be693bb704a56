/**
 * Returns `enqueue(task)`, which runs async tasks one at a time in call order. Its promise settles
 * as the task does, and a rejected task does not stop later ones.
 */
export function createTaskQueue() {
  let queueTail = Promise.resolve();

  return function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  };
}
