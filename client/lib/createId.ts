import { v7 as createUuidV7 } from "uuid";

/** Version 7 UUIDs are time-ordered, which keeps bulk inserts at the end of each SQL index. */
export function createId(): string {
  return createUuidV7();
}
