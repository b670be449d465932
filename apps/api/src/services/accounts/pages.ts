import { PUBLIC_PAGES, type PublicPage } from '@evenhand/contracts';
import { PAGE_TEXTS } from './page-texts';

const STYLE = `
:root { color-scheme: light dark; background: #f6f5f4; color: #171514; font: 17px/1.55 Lato, system-ui, sans-serif }
@media (prefers-color-scheme: dark) { :root { background: #101010; color: #eee } }
body { max-width: 40rem; margin: 0 auto; padding: 2rem 1rem }
header { font: .75rem ui-monospace, monospace; letter-spacing: .08em; text-transform: uppercase }
h1 { margin-top: .5rem; line-height: 1.2 }
h2 { margin: 2rem 0 0; font-size: 1.1rem }
a { color: inherit; overflow-wrap: anywhere }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; margin-top: 2rem; border-top: 1px solid #8a8380 }
nav a { padding: .75rem 0 }`;

const PAGES = (Object.keys(PUBLIC_PAGES) as PublicPage[]).map((page) => ({
  path: PUBLIC_PAGES[page],
  ...PAGE_TEXTS[page],
}));

/** The public pages as HTML. A validated e-mail address holds nothing that needs escaping. */
export function renderPages(email: string | undefined) {
  const contact = email
    ? `<a href="mailto:${email}">${email}</a>`
    : "the support address on the app's store page";
  const links = PAGES.map(({ path, title }) => `<a href="${path}">${title}</a>`).join('');
  return PAGES.map(({ path, title, body }) => ({
    path,
    html: `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Evenhand</title>
<style>${STYLE}</style>
<header>Evenhand</header>
<main><h1>${title}</h1>${body(contact)}</main>
<nav>${links}</nav>
</html>`,
  }));
}
