/** "Level 3 of 4" */
export function formatLevel(level: number, levelCount: number): string {
  return `Level ${level} of ${levelCount}`;
}
