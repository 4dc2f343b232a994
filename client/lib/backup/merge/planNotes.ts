import { v5 as createUuidV5 } from "uuid";

import { createId } from "@/lib/createId";
import type { Note } from "@/types/entities";

import { indexById } from "../snapshot";
import {
  followIncident,
  resolveOwner,
  shouldAddAttachment,
  type StoredIncidents,
} from "./attachments";
import { countOutcome, type MergeContext } from "./context";
import { type MergeRules, mergeVersions } from "./mergeRecord";
import { hasAllRevisions, supersedeRevisions } from "./revisions";

const RULES: MergeRules<"notes"> = {
  table: "notes",
  // The owner is excluded because a note moves only with its incident.
  getContent: ({ body }) => body,
};

function hasConflictingText(local: Note, incoming: Note): boolean {
  return (
    local.body !== incoming.body &&
    !hasAllRevisions(local, incoming) &&
    !hasAllRevisions(incoming, local)
  );
}

/**
 * Keeps both texts as two notes. The texts alone determine which one is the copy and its ID, so two
 * devices that split the same conflict create the same copy.
 */
function splitNote(local: Note, incoming: Note): { original: Note; copy: Note } {
  const [first, second] = local.body < incoming.body ? [local, incoming] : [incoming, local];
  const copyId = createUuidV5(`${local.id}/${second.body}`, createUuidV5.URL);
  return {
    original: { ...first, revisionIds: supersedeRevisions(local, incoming) },
    copy: { ...second, id: copyId, revisionIds: [copyId] },
  };
}

export async function planNotes(
  context: MergeContext,
  incidents: StoredIncidents,
): Promise<Note[]> {
  const localNotes = indexById(context.local.notes.map((note) => followIncident(note, incidents)));
  const changes = new Map<string, Note>();
  const copies: Note[] = [];

  function mergeNote(note: Note): Note | null {
    const local = localNotes.get(note.id);
    const incoming = { ...note, ...resolveOwner(context, incidents, note, local) };
    if (local && hasConflictingText(local, incoming)) {
      const { original, copy } = splitNote(local, incoming);
      copies.push(copy);
      countOutcome(context, "notes", "updated");
      return original;
    }
    if (local) {
      return mergeVersions(context, RULES, local, incoming);
    }
    if (!shouldAddAttachment(context, "notes", note)) {
      return null;
    }
    countOutcome(context, "notes", "new");
    return incoming;
  }

  await context.iterateRows(context.incoming.notes, (note) => {
    const merged = mergeNote(note);
    if (merged) {
      changes.set(merged.id, merged);
    }
  });

  for (const copy of copies) {
    const earlierCopy = changes.get(copy.id) ?? localNotes.get(copy.id);
    if (earlierCopy?.body !== copy.body) {
      const isIdTaken = earlierCopy !== undefined || context.tombstoneIds.has(copy.id);
      const id = isIdTaken ? createId() : copy.id;
      changes.set(id, { ...copy, id });
    }
  }
  context.summary.splitNoteCount = copies.length;
  return [...changes.values()];
}
