/** An hour of New York's week. Monday is 1. */
export interface WeekHour {
  weekday: number;
  hour: number;
}
