/** Narrows the result of a lookup by `id` that the calling operation cannot proceed without. */
export function requireRecord<Entity>(
  record: Entity | null,
  tableName: string,
  id: string,
): Entity {
  if (record === null) {
    throw new Error(`Table ${tableName} has no row with id ${id}`);
  }
  return record;
}
