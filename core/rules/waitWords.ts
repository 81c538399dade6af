export const IN_HOURS_FROM_MIN = 120;

/** "45 min", "2 h", "1 h 35 min". */
export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "90 min", and from two hours on "2 h 15 min". */
export function formatWait(minutes: number): string {
  return minutes < IN_HOURS_FROM_MIN ? `${minutes} min` : formatDuration(minutes);
}

/** "10 to 20 min", "about 10 min", or for a long wait "1 h 50 min to 2 h 15 min". */
export function formatRange({ lowMin, highMin }: { lowMin: number; highMin: number }): string {
  if (lowMin === highMin) return `about ${formatWait(highMin)}`;
  const low = highMin < IN_HOURS_FROM_MIN ? lowMin : formatDuration(lowMin);
  return `${low} to ${formatWait(highMin)}`;
}
