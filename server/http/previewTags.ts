import escape from 'validator/lib/escape.js';

/** What a messenger shows for a link. Both are plain text. */
export interface Preview {
  title: string;
  description: string;
}

const SITE = 'NYC Line Tracker';
const TITLE = /<title>[^<]*<\/title>/;
const DESCRIPTION = /<meta\s+name="description"[^>]*>/;

/** The app's page, with the preview in place of its own title and description. */
export function withPreview(page: string, preview: Preview): string {
  const [title, description] = [escape(preview.title), escape(preview.description)];
  const tags = [
    `<title>${title} · ${SITE}</title>`,
    `<meta name="description" content="${description}" />`,
    `<meta property="og:title" content="${title}" />`,
    `<meta property="og:description" content="${description}" />`,
    `<meta property="og:site_name" content="${SITE}" />`,
    '<meta property="og:type" content="website" />',
    '<meta name="twitter:card" content="summary" />',
  ];
  // A function, because "$&" in a replacement string would be expanded.
  return page.replace(DESCRIPTION, '').replace(TITLE, () => tags.join('\n    '));
}
