export const csvExport = {} as const;
