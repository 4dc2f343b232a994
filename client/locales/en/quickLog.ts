export const quickLog = {} as const;
