/** Map.groupBy, which Hermes lacks. Groups keep the order of their first element. */
export function groupBy<Element, Key>(
  elements: Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const group = groups.get(getKey(element));
    if (group) group.push(element);
    else groups.set(getKey(element), [element]);
  }
  return groups;
}
