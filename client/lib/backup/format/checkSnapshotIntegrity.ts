import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { AppError } from "@/lib/errors";
import type { Snapshot, SnapshotRow } from "@/types/backup";
import type { Incident, Media, Note } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";

import { createRowIterator } from "../createRowIterator";
import { getCategoryKey } from "../getCategoryKey";
import { indexById } from "../snapshot";

function addUniqueKey(keys: Set<string>, key: string, row: SnapshotRow): void {
  if (keys.has(key)) {
    throw new AppError("invalidArchive", `Row ${row.id} duplicates the key of another row`);
  }
  keys.add(key);
}

/** Rejects duplicate keys and references to records that `snapshot` does not contain. */
export async function checkSnapshotIntegrity(
  snapshot: Snapshot,
  options: ProgressOptions,
): Promise<void> {
  const iterateRows = createRowIterator(snapshot, options);
  const individuals = indexById(snapshot.individuals);
  const categories = indexById(snapshot.categories);
  const incidents = indexById(snapshot.incidents);
  const keys = new Set<string>();

  const hasIndividual = (row: { individualId: string | null }): boolean =>
    row.individualId === null || individuals.has(row.individualId);
  const hasCategories = (incident: Incident): boolean =>
    CATEGORY_KINDS.every((kind) =>
      getCategoryIds(incident, kind).every((id) => categories.get(id)?.kind === kind),
    );
  const hasOwner = (row: Note | Media): boolean =>
    hasIndividual(row) && (row.incidentId === null || incidents.has(row.incidentId));

  function checkTable<Row extends SnapshotRow>(
    rows: Row[],
    hasReferences: (row: Row) => boolean = () => true,
  ): Promise<void> {
    const ids = new Set<string>();
    return iterateRows(rows, (row) => {
      addUniqueKey(ids, row.id, row);
      if (!hasReferences(row)) {
        throw new AppError("invalidArchive", `Row ${row.id} references a missing record`);
      }
    });
  }

  snapshot.categories.forEach((row) => addUniqueKey(keys, getCategoryKey(row), row));
  snapshot.dailyLogs.forEach((row) => addUniqueKey(keys, getDailyLogKey(row), row));
  await checkTable([...snapshot.individuals, ...snapshot.categories]);
  await checkTable(snapshot.incidents, (row) => hasIndividual(row) && hasCategories(row));
  await checkTable(snapshot.dailyLogs, hasIndividual);
  await checkTable(snapshot.notes, hasOwner);
  await checkTable(snapshot.media, hasOwner);
  await checkTable(snapshot.interventions, hasIndividual);
  await checkTable(snapshot.tombstones, hasIndividual);
  await checkTable(snapshot.importFingerprints, ({ id }) => incidents.has(id));
  await checkTable(
    snapshot.aliases,
    ({ recordId }) => individuals.has(recordId) || categories.has(recordId),
  );
}
