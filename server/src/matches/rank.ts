import {
  daysBetween,
  distanceKm,
  wordsOf,
  type ListingSummary,
  type Match,
  type Sex,
} from '@lorg/contract';
import { synonymsOf } from '../search/synonyms.ts';

export type Pet = Pick<
  ListingSummary,
  'type' | 'eventDate' | 'lat' | 'lng' | 'colour' | 'breed'
> & { sex: Sex };

export interface Likeness extends Omit<Match, 'listing'> {
  score: number;
}

/** Words that two unrelated animals often share. */
const FILLER_WORDS = new Set(
  wordsOf(
    'a and or with on of the some mix mixed cross x type breed unknown not sure dog cat light dark',
  ),
);

/** The words of our text that theirs has too, as written or as a synonym. */
function wordsInCommon(ours: string | null, theirs: string | null): string[] {
  const ourWords = wordsOf(ours ?? '');
  const theirWords = wordsOf(theirs ?? '');
  const theyHave = (phrase: string[]) => phrase.every((word) => theirWords.includes(word));
  return [...new Set(ourWords)]
    .filter((word) => !FILLER_WORDS.has(word))
    .filter((word) => theyHave([word]) || synonymsOf(word, ourWords).some(theyHave));
}

/** 1 at no gap, a half at `halfway`, and towards 0 beyond it. */
function closeness(gap: number, halfway: number): number {
  return halfway / (halfway + Math.abs(gap));
}

/** Most pets turn up near home, so distance weighs most. Breed and sex are often guesses. */
export function compare(ours: Pet, theirs: Pet): Likeness {
  const [lost, found] = ours.type === 'lost' ? [ours, theirs] : [theirs, ours];
  const kmApart = distanceKm(ours, theirs);
  const daysApart = daysBetween(lost.eventDate, found.eventDate);
  const colours = wordsInCommon(ours.colour, theirs.colour);
  const breeds = wordsInCommon(ours.breed, theirs.breed);
  const sexes = [ours.sex, theirs.sex];
  const sexesDiffer = sexes.includes('male') && sexes.includes('female');

  const score =
    4 * closeness(kmApart, 3) +
    2 * closeness(daysApart, 14) +
    1.5 * Math.min(colours.length, 2) +
    0.75 * Math.min(breeds.length, 2) -
    (sexesDiffer ? 0.5 : 0);
  const sharedWords = [...new Set([...colours, ...breeds])];
  return { score, distanceKm: kmApart, daysApart, sharedWords };
}
