import { queryRecords, runTransaction } from "../../functions/database/records.js";
import { buildQuery } from "../../functions/database/references.js";
import { setUpBackend } from "../support/backend.js";

setUpBackend();

test("a transaction whose query reports it as closed is run again", async () => {
  const query = buildQuery("places", { ownerId: "nobody" });
  const closedTransaction = await runTransaction(async (transaction) => {
    await queryRecords(transaction, query);
    return transaction;
  });
  const updateFunction = jest
    .fn((transaction) => queryRecords(transaction, query))
    .mockImplementationOnce(() => queryRecords(closedTransaction, query));

  await runTransaction(updateFunction);

  expect(updateFunction).toHaveBeenCalledTimes(2);
});
