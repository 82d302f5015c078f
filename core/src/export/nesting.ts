// Repeats are bounded to keep the matcher's own stack small. No export has a string this long.
// The closing quote is optional so that a string left open is scanned only once.
const STRING = /"[^"\\]*(?:\\.[^"\\]*){0,5000}"?/.source;
const BRACKET_OR_RUN = `[[\\]{}]|(?:[^"[\\]{}]+|${STRING}){1,50}`;

/**
 * Whether JSON text nests past `limit`, found without parsing it: Hermes parses by recursion. It
 * stops at the first bracket too many.
 */
export function nestsDeeperThan(limit: number, json: string): boolean {
  const piece = new RegExp(BRACKET_OR_RUN, 'g');
  let depth = 0;

  for (let start = 0; depth <= limit && piece.test(json); start = piece.lastIndex) {
    const first = json[start];
    if (first === '{' || first === '[') depth += 1;
    if (first === '}' || first === ']') depth -= 1;
  }
  return depth > limit;
}
