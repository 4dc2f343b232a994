import type { RecordSetRepository } from "@/types/repositories/records";

import type { Connection } from "../connection";
import { upsertRecordSet } from "../tables/recordSet";

export function createRecordSetRepository(connection: Connection): RecordSetRepository {
  return {
    writeRecords: (records, options) =>
      connection.runTransaction((transaction) => upsertRecordSet(transaction, records, options)),
  };
}
