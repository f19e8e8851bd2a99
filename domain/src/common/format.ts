/** Rounds to at most two decimals and drops trailing zeros. */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}

/** "12.5 h" */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** "1 entry" or "3 entries" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
