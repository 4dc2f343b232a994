export function DailyLogScreen(): null {
  return null;
}
