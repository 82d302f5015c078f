export const INK = {
  text: '#1F2A24',
  muted: '#58645C',
  line: '#D9D5C9',
  accent: '#2F6B4F',
  faint: '#B4BCB5',
};

export const STYLES = `
  @page { margin: 14mm; }
  body { margin: 0; color: ${INK.text}; font: 10pt/1.45 -apple-system, Roboto, sans-serif; }
  h1, h2, .headline, .figures b { font-family: Georgia, serif; font-weight: normal; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 14pt 0 6pt; font-size: 13pt; break-after: avoid; }
  p { margin: 0 0 4pt; }
  section, tbody { break-inside: avoid; }
  .new-page { break-before: page; }
  svg { display: block; width: 100%; font-size: 10px; }
  .muted { color: ${INK.muted}; font-size: 9pt; }
  .headline { margin: 14pt 0 10pt; font-size: 15pt; }
  .figures { display: flex; margin-bottom: 8pt; }
  .figures div { flex: 1; padding: 0 10pt; border-left: 2pt solid ${INK.accent}; }
  .figures b { display: block; font-size: 20pt; line-height: 1.25; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { color: ${INK.muted}; font-size: 9pt; text-align: left; }
  th:last-child { width: 40%; }
  th, td { padding: 3pt 6pt 3pt 0; vertical-align: top; }
  tbody { border-top: 0.5pt solid ${INK.line}; }
  td p { white-space: pre-wrap; overflow-wrap: break-word; }
  .worry { font: 11pt/1.4 Georgia, serif; }
`;
