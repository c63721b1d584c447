/** Prints `message` without a stack trace and exits with status 1. */
export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}
