import escapeHtml from 'escape-html';

// Mail apps drop style sheets, so every style is inline.
const INK = 'color:#1f2a24';
const MUTED = 'color:#58645c';
const SERIF = 'font-family:Georgia,serif;font-weight:400';
const CELL = 'padding:8px 0;border-top:1px solid #e4e0d5';

/** A piece of a mail in both of its forms, so that the two cannot drift apart. */
export interface Part {
  text: string;
  html: string;
}

export function heading(text: string): Part {
  const html = element('h2', `margin:28px 0 6px;font-size:20px;${SERIF};${INK}`, text);

  return { text: text.toUpperCase(), html };
}

export function figure(text: string): Part {
  const style = `margin:0;font-size:40px;line-height:1.3;${SERIF};color:#2f6b4f`;

  return { text, html: element('p', style, text) };
}

export function paragraph(text: string): Part {
  return { text, html: element('p', `margin:6px 0;${MUTED}`, text) };
}

export function table(rows: { label: string; value: string }[]): Part {
  const cells = rows.map(
    ({ label, value }) =>
      `<tr>${element('td', `${CELL};${MUTED}`, label)}${element('td', `${CELL};${INK};text-align:right`, value)}</tr>`,
  );

  return {
    text: rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    html: `<table style="width:100%;margin-top:12px;border-collapse:collapse">${cells.join('')}</table>`,
  };
}

export function footnote(text: string): Part {
  return { text, html: element('p', `margin:28px 0 6px;font-size:14px;${MUTED}`, text) };
}

export function link(label: string, url: string): Part {
  return {
    text: `${label}: ${url}`,
    html: `<a href="${escapeHtml(url)}" style="font-size:14px;color:#2f6b4f">${escapeHtml(label)}</a>`,
  };
}

export function mailBody(title: string, parts: Part[]): Part {
  return {
    text: [title, ...parts.map((part) => part.text)].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#f7f4ed">
    <div style="max-width:460px;margin:auto;padding:28px 24px;border-radius:20px;background:#ffffff;font:16px/1.45 system-ui,Arial,sans-serif">
      ${element('h1', `margin:0 0 8px;font-size:28px;line-height:1.25;${SERIF};${INK}`, title)}
      ${parts.map((part) => part.html).join('\n      ')}
    </div>
  </body>
</html>`,
  };
}

function element(tag: string, style: string, text: string): string {
  return `<${tag} style="${style}">${escapeHtml(text)}</${tag}>`;
}
