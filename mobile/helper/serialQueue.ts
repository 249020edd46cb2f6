type Operation = () => Promise<void>;

/** Returns a function that runs each operation once all earlier ones have settled. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let lastResult = Promise.resolve();
  return (operation) => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}
