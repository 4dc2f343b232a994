import type { Individual } from "@/types/entities";

import { createRequiredContext } from "./createRequiredContext";

/** The individual whose tabs are open. */
export const [IndividualContext, useCurrentIndividual] =
  createRequiredContext<Individual>("IndividualContext");
