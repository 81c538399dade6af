/** Runs each step once those before it have ended. A step's failure is dropped, and holds up no other. */
export function oneAtATime(): (step: () => Promise<unknown>) => Promise<void> {
  let last = Promise.resolve();
  const ignore = (): void => undefined;
  return (step) => (last = last.then(step).then(ignore, ignore));
}
