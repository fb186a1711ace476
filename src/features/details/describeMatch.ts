import { describeDistance } from '@/features/listings';
import { countOf, type Match } from '@lorg/contract';

function describeGap(daysApart: number): string {
  if (daysApart === 0) return 'found same day';
  if (daysApart === 1) return 'found next day';
  if (daysApart > 0) return `found ${daysApart} days later`;
  return `found ${countOf(-daysApart, 'day')} earlier`;
}

export function describeMatch({ distanceKm, daysApart, sharedWords }: Match): string {
  const reasons = [describeDistance(distanceKm), describeGap(daysApart)];
  if (sharedWords.length > 0) reasons.push(`also ${sharedWords.join(', ')}`);
  return reasons.join(' · ');
}
