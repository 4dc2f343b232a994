import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createId } from "@/lib/createId";
import { createStartFromInstant, createStartFromWallClock } from "@/lib/dates/incidentStart";
import { getToday } from "@/lib/dates/localDate";
import type { Category, Draft, Incident } from "@/types/entities";
import type { Repositories } from "@/types/repositories";
import type { DraftInput } from "@/types/repositories/drafts";
import type { AppStackParams } from "@/types/routes";

import { applyDraft } from "./applyDraft";
import { pickChangedValues } from "./formChanges";
import {
  type CategorySelection,
  createBlankValues,
  type IncidentFormValues,
  mapCategoryFields,
  toFormValues,
} from "./incidentForm";

type EditorParams = AppStackParams["IncidentEditor"];

/** What the incident editor reads once, when it opens. */
export interface EditorSnapshot {
  /** Equals `draftId` for a new incident, so that every save of one draft updates the same row. */
  incidentId: string;
  draftId: string;
  /** Null for a new incident. */
  savedIncident: Incident | null;
  categories: Category[];
  isFromTemplate: boolean;
  isResumed: boolean;
  /** The values that count as unchanged. */
  baselineValues: IncidentFormValues;
  /** `baselineValues` with the resumed draft applied and at least one note. */
  initialValues: IncidentFormValues;
  /** Earlier drafts of the same incident, or of a new one, to offer for resuming. */
  resumableDrafts: Draft[];
}

function filterSelection(selection: CategorySelection, categories: Category[]): CategorySelection {
  return mapCategoryFields((kind) =>
    selection[`${kind}Ids`].filter((id) => categories.some((category) => category.id === id)),
  );
}

async function createNewValues(
  { incidents }: Repositories,
  { individualId, date, templateIncidentId }: EditorParams,
  categories: Category[],
): Promise<IncidentFormValues> {
  // The current time on an earlier date would put an invented hour into the statistics.
  const start =
    date !== undefined && date < getToday()
      ? createStartFromWallClock(date, null)
      : createStartFromInstant(Date.now());
  const blankValues = createBlankValues(individualId, start);
  const template = templateIncidentId ? await incidents.getIncident(templateIncidentId) : null;
  if (!template) {
    return blankValues;
  }
  const selection = mapCategoryFields((kind) => getCategoryIds(template, kind));
  const activeCategories = categories.filter(({ archived }) => !archived);
  return { ...blankValues, ...filterSelection(selection, activeCategories) };
}

/** Returns null when `params.incidentId` refers to a deleted incident. */
export async function readEditorSnapshot(
  repositories: Repositories,
  params: EditorParams,
): Promise<EditorSnapshot | null> {
  const { incidentId = null } = params;
  const savedIncident = incidentId ? await repositories.incidents.getIncident(incidentId) : null;
  if (incidentId && !savedIncident) {
    return null;
  }
  const [categories, savedNotes, drafts] = await Promise.all([
    repositories.categories.listCategories(),
    incidentId ? repositories.notes.listIncidentNotes(incidentId) : [],
    repositories.drafts.listDrafts((savedIncident ?? params).individualId),
  ]);
  const matchingDrafts = drafts.filter(
    ({ kind, recordId }) => kind === "incident" && recordId === incidentId,
  );
  const resumedDraft = matchingDrafts.find(({ id }) => id === params.draftId);
  const baselineValues = savedIncident
    ? toFormValues(savedIncident, savedNotes)
    : await createNewValues(repositories, params, categories);
  const values = resumedDraft
    ? applyDraft(resumedDraft, baselineValues, savedNotes)
    : baselineValues;
  const hasNotes = Object.keys(values.noteBodies).length > 0;

  const draftId = resumedDraft?.id ?? createId();
  return {
    incidentId: incidentId ?? draftId,
    draftId,
    savedIncident,
    categories,
    isFromTemplate: params.templateIncidentId !== undefined,
    isResumed: resumedDraft !== undefined,
    baselineValues,
    initialValues: {
      ...values,
      // A draft does not protect its categories from deletion.
      ...filterSelection(values, categories),
      noteBodies: hasNotes ? values.noteBodies : { [createId()]: "" },
    },
    resumableDrafts: resumedDraft ? [] : matchingDrafts,
  };
}

/** The draft of a saved incident holds only the changes, so resuming it reverts no later edit. */
export function buildIncidentDraft(
  { draftId, savedIncident, baselineValues }: EditorSnapshot,
  values: IncidentFormValues,
): DraftInput {
  return {
    id: draftId,
    individualId: values.individualId,
    kind: "incident",
    recordId: savedIncident?.id ?? null,
    values: savedIncident ? pickChangedValues(values, baselineValues) : values,
  };
}
