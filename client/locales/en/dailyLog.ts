export const dailyLog = {} as const;
