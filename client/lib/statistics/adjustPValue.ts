/** Holm step-down adjustment of `pValue`, which must be a member of `familyPValues`. */
export function adjustPValue(pValue: number, familyPValues: readonly number[]): number {
  const scaledPValues = familyPValues
    .filter((familyPValue) => familyPValue <= pValue)
    .sort((first, second) => first - second)
    .map((familyPValue, index) => familyPValue * (familyPValues.length - index));
  return Math.min(1, Math.max(...scaledPValues));
}
