export const individualEditor = {} as const;
