import { installReferrerFor, INVITE_PATH } from '@predictions/core';
import escapeHtml from 'escape-html';

import type { PublishedApp } from './published-app';

const STYLE = `
  :root { color-scheme: light dark; --page: #f7f4ed; --card: #fff; --text: #1f2a24; --muted: #58645c; --accent: #2f6b4f }
  @media (prefers-color-scheme: dark) {
    :root { --page: #121814; --card: #1c2520; --text: #ecf0ea; --muted: #a5b2a8; --accent: #86c9a3 }
  }
  body { max-width: 26rem; margin: auto; padding: 3rem 1.25rem; background: var(--page); color: var(--muted); font: 1rem/1.45 system-ui, sans-serif }
  h1 { color: var(--text); font: 500 1.9rem/1.25 Georgia, serif }
  a { color: var(--accent) }
  .button { display: block; margin: .5rem 0; padding: .9rem; border-radius: 2rem; background: var(--accent); color: var(--page); font-weight: 600; text-align: center; text-decoration: none }
  .code { padding: 1rem; border-radius: 1.25rem; background: var(--card); color: var(--text); font: 600 1.75rem ui-monospace, monospace; letter-spacing: .15em; text-align: center; -webkit-user-select: all; user-select: all }
`;

/** For someone who opens an invite link without the app. `code` is null when the link is mangled. */
export function invitePage({ apple, google }: PublishedApp, code: string | null): string {
  const playQuery = new URLSearchParams({ id: google.packageName });
  if (code !== null) playQuery.set('referrer', installReferrerFor(code));

  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>An invitation to Predictions</title>
  <style>${STYLE}</style>
  <main>
    <h1>A friend invited you to Predictions</h1>
    <p>Write down what you fear, then see what really happens.</p>
    ${code === null ? MISSING_CODE : codeSection(escapeHtml(code))}
    <a class="button" href="https://apps.apple.com/app/id${apple.appId}">Get it on the App Store</a>
    <a class="button" href="https://play.google.com/store/apps/details?${escapeHtml(playQuery.toString())}">Get it on Google Play</a>
    <p>Your friend sees only how many people joined. Never who, or anything you write.</p>
  </main>
</html>`;
}

const MISSING_CODE =
  '<p>This link is missing part of its code. Ask your friend to send it again, or sign up without one.</p>';

function codeSection(code: string): string {
  return `
    <p class="code">${code}</p>
    <p>Enter this code when you sign up. Have the app already? <a href="predictions://${INVITE_PATH}${code}">Open it</a>.</p>`;
}
