import type { SandboxPage } from './context';
import { html } from './html';

/** Renders a tab. `?notice=` shows the result of the form that redirected to it. */
export function renderPage(page: SandboxPage, pages: SandboxPage[], query: Record<string, string>): string {
  const links = pages.map(
    ({ path, title }) => html`<a href="${path}" class="${path === page.path && 'current'}">${title}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${page.title} · Menpai partner sandbox</title>
      <link rel="stylesheet" href="/sandbox.css" />
      <nav><strong>Partner sandbox</strong>${links}</nav>
      <main>
        ${query.notice && html`<p class="notice" role="status">${query.notice}</p>`}${page.renderContent(query)}
      </main>
    </html>`.markup;
}
