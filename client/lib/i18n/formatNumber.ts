/**
 * "12,345" for an integer `value`, in every region. The first `Intl.NumberFormat` loads locale data,
 * which would delay the launch.
 */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}
