export const incidentEditor = {} as const;
