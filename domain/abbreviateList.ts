/** Joins `names` with commas, and counts those past `maxCount`: "a, b and 3 more". */
export function abbreviateList(names: string[], maxCount: number): string {
  // "And 1 more" is no shorter than the name itself.
  if (names.length <= maxCount + 1) return names.join(', ');
  return `${names.slice(0, maxCount).join(', ')} and ${names.length - maxCount} more`;
}
