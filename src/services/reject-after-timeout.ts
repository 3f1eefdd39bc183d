/** Settles as `promise` does, or rejects with `timeoutError` if that takes longer than `timeoutMs`. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
