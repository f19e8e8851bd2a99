/** Returns one user's part of a result that was loaded for several users. */
export type UserLookup<Value> = (userId: string) => Value;

export function groupRowsByUser<Row extends { userId: string }>(
  rows: readonly Row[],
): UserLookup<Row[]> {
  const rowsByUser = new Map<string, Row[]>();
  for (const row of rows) {
    const userRows = rowsByUser.get(row.userId);
    if (userRows) {
      userRows.push(row);
    } else {
      rowsByUser.set(row.userId, [row]);
    }
  }
  return userId => rowsByUser.get(userId) ?? [];
}
