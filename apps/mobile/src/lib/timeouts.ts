/** Rejects if `promise` has not settled after `timeoutMs`. */
export function awaitWithTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No result after timeoutMs=${timeoutMs}`)),
      timeoutMs
    )
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId))
  })
}
