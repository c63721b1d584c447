/** Settles like `promise`, or rejects with code "deadline-exceeded" after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const error = new Error(`Operation exceeded timeoutMs=${timeoutMs}`);
      reject(Object.assign(error, { code: "deadline-exceeded" }));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
