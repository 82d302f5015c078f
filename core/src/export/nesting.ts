/**
 * Whether JSON text nests past `limit`, found without parsing it: Hermes parses by recursion. It
 * stops at the first bracket too many.
 */
export function nestsDeeperThan(limit: number, json: string): boolean {
  // The closing quote is optional so that a string left open is scanned only once.
  const stringOrBracket = /"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{}]/g;
  let depth = 0;

  while (depth <= limit && stringOrBracket.test(json)) {
    const last = json[stringOrBracket.lastIndex - 1];
    if (last === '{' || last === '[') depth += 1;
    if (last === '}' || last === ']') depth -= 1;
  }
  return depth > limit;
}
