import {
  capitalise,
  countOf,
  daysBetween,
  todayInIreland,
  type Day,
  type ListingSummary,
} from '@lorg/contract';

export function titleOf({ petName, petType }: ListingSummary): string {
  return petName ?? (petType === 'other' ? 'Other pet' : capitalise(petType));
}

/** Leads with the pet type, unless the title has already said it. */
export function describeLooks({ petName, petType, breed, colour }: ListingSummary): string {
  const parts = [petName ? petType : null, breed, colour];
  return parts
    .filter((part) => part !== null)
    .map(capitalise)
    .join(' · ');
}

export function describeHowLongAgo(day: Day): string {
  const days = daysBetween(day, todayInIreland());
  if (days <= 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days < 14) return `${days} days ago`;
  if (days < 61) return `${Math.floor(days / 7)} weeks ago`;
  if (days < 365) return `${Math.floor(days / 30.5)} months ago`;
  return `${countOf(Math.floor(days / 365), 'year')} ago`;
}

/** No finer than 100 m, which is as exact as a pin is. */
export function describeDistance(km: number): string {
  const tenths = Math.round(km * 10);
  if (tenths === 0) return 'Under 100 m away';
  if (tenths < 10) return `${tenths * 100} m away`;
  if (tenths < 100) return `${tenths / 10} km away`;
  return `${Math.round(km)} km away`;
}
