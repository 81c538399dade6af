/** A browser would still click whatever the mouse went down on, when it is let go. */
export function cancelPress(): void {
  const held = new AbortController();
  const options = { capture: true, signal: held.signal };
  window.addEventListener('click', (click) => click.stopPropagation(), options);
  for (const release of ['pointerup', 'pointercancel']) {
    window.addEventListener(release, () => setTimeout(() => held.abort()), options);
  }
}
