import type { Adapters } from "@/types/adapters";
import type { Services } from "@/types/services";

import { createRequiredContext } from "./createRequiredContext";

/** Available before the database opens. */
export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>("AdaptersContext");

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
