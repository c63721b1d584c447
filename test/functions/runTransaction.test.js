import { GrpcStatus } from "firebase-admin/firestore";
import { runTransaction } from "../../functions/database/records.js";
import { setUpBackend } from "../support/backend.js";

setUpBackend();

function createFailingUpdate(details) {
  const error = Object.assign(new Error(details), { code: GrpcStatus.INVALID_ARGUMENT, details });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue("committed");
}

test("a transaction that a query reports as closed is run again", async () => {
  const updateFunction = createFailingUpdate("Transaction is invalid or closed.");
  await expect(runTransaction(updateFunction)).resolves.toBe("committed");
});

test("a transaction with another invalid argument is not run again", async () => {
  const updateFunction = createFailingUpdate("Value is too long.");
  await expect(runTransaction(updateFunction)).rejects.toThrow("Value is too long.");
});
