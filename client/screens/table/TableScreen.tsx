export function TableScreen(): null {
  return null;
}
