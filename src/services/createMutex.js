import noop from 'lodash-es/noop.js';

/** Returns `runExclusive(task)`, which runs asynchronous tasks one at a time, in call order. */
export const createMutex = () => {
  let queueTail = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(noop);
    return result;
  };
};
