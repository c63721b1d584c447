import { createCodedError } from "./errors.js";

/** Settles like `promise`, or rejects with code "deadline-exceeded" after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(createCodedError("deadline-exceeded", `Operation exceeded timeoutMs=${timeoutMs}`));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
