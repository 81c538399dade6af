/** One function that ends every one of these subscriptions. */
export function stopAll(stops: readonly (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
