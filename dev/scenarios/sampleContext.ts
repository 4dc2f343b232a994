import { toLocalDate } from "@/lib/dates/localDate";
import type { LocalDate, Timestamp } from "@/types/dates";
import type { Category, CategoryKind, RevisionedRecord } from "@/types/entities";
import { v7 as createUuidV7 } from "uuid";

import { createRandomSource, type RandomSource } from "./random";

const UUID_BYTE_COUNT = 16;

export interface SampleContext {
  now: Timestamp;
  today: LocalDate;
  random: RandomSource;
  createIdentity(): RevisionedRecord;
  getCategoryId(kind: CategoryKind, label: string): string;
}

export function createSampleContext(
  seed: number,
  categories: Category[],
  now: Timestamp,
): SampleContext {
  // IDs have their own source, so that the number of records does not alter the values drawn.
  const idRandom = createRandomSource(seed);
  let idCount = 0;

  function createSeededId(): string {
    const bytes = new Uint8Array(UUID_BYTE_COUNT).map(() => idRandom() * 256);
    return createUuidV7({ msecs: ++idCount, random: bytes });
  }

  return {
    now,
    today: toLocalDate(now),
    random: createRandomSource(seed),
    createIdentity: () => ({ id: createSeededId(), revisionIds: [createSeededId()] }),
    getCategoryId(kind: CategoryKind, label: string): string {
      const match = categories.find(
        (category) => category.kind === kind && category.label === label,
      );
      if (!match) {
        throw new RangeError(`No category has kind ${kind} and label ${label}`);
      }
      return match.id;
    },
  };
}
