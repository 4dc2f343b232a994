export function MediaScreen(): null {
  return null;
}
