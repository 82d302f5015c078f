/**
 * Undefined when the text is not JSON. The parser's own error is dropped on purpose: it quotes the
 * text, which must never reach a crash report.
 */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
