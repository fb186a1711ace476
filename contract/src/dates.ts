/** A calendar day, written YYYY-MM-DD. */
export type Day = string;

export const DAY_MS = 24 * 60 * 60 * 1000;

const irishCalendar = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Dublin',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

const longDate = new Intl.DateTimeFormat('en-IE', {
  timeZone: 'UTC',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** In summer the Irish day starts an hour before the UTC one. */
export function todayInIreland(now: Date = new Date()): Day {
  const [day, month, year] = irishCalendar.format(now).split('/');
  return `${year}-${month}-${day}`;
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addDays(day: Day, days: number): Day {
  const moved = new Date(Date.parse(day) + days * DAY_MS);
  return moved.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** For example, "7 January 2027". */
export function formatDay(day: Day): string {
  return longDate.format(new Date(day));
}
