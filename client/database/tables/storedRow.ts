import type { SqlValue } from "@/types/sql";

type EncodedValue<Value> = Value extends boolean ? number : string;

/** An entity as SQLite returns it: booleans as 0 or 1, arrays and objects as JSON text. */
export type StoredRow<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends SqlValue
    ? Entity[Field]
    : EncodedValue<Entity[Field]>;
};
