/** Records the failure of an operation that the user did not start and that is retried later. */
export function logError(error) {
  console.info(`Background operation failed: ${error.code ?? error.message}`);
}
