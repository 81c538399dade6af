/** Keeps a writer's paragraphs, with at most one blank line between them. */
export function formatProse(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}
