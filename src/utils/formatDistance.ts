const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
/** About the reporting radius, so a line in reach reads in feet. */
const MILES_FROM_FEET = 1000;

/** "130 ft", "0.4 mi", "12 mi". */
export function formatDistance(meters: number): string {
  const feet = meters / METERS_PER_FOOT;
  const roundedFeet = Math.max(10, Math.round(feet / 10) * 10);
  if (roundedFeet < MILES_FROM_FEET) return `${roundedFeet} ft`;
  const miles = feet / FEET_PER_MILE;
  // Giving `toLocaleString` options would build a new formatter for each row.
  return `${miles < 10 ? Math.round(miles * 10) / 10 : Math.round(miles).toLocaleString('en-US')} mi`;
}
