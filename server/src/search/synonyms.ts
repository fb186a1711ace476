const SYNONYMS = [
  ['grey', 'gray'],
  ['ginger', 'orange'],
  ['tortoiseshell', 'tortie'],
  ['german shepherd', 'alsatian', 'alsation', 'gsd'],
  ['jack russell', 'jrt'],
  ['collie', 'sheepdog'],
  ['staffordshire', 'staffie', 'staffy'],
  ['west highland', 'westie'],
  ['yorkshire', 'yorkie'],
  ['dachshund', 'sausage dog'],
  ['rabbit', 'bunny', 'bunnies'],
  ['budgie', 'budgerigar'],
  ['derry', 'londonderry'],
];

type Phrase = string[];

const GROUPS: Phrase[][] = SYNONYMS.map((group) => group.map((phrase) => phrase.split(' ')));

function isFormOf(listed: string, typed: string): boolean {
  return typed === listed || typed === `${listed}s`;
}

/** Phrases that can stand in for `word`. "Shepherd" has some only when "german" was typed too. */
export function synonymsOf(word: string, typedWords: string[]): Phrase[] {
  const wasTyped = (listed: string) => typedWords.some((typed) => isFormOf(listed, typed));
  const holdsWord = (phrase: Phrase) => phrase.some((listed) => isFormOf(listed, word));
  const isMeant = (phrase: Phrase) => holdsWord(phrase) && phrase.every(wasTyped);

  const group = GROUPS.find((phrases) => phrases.some(isMeant)) ?? [];
  return group.filter((phrase) => !holdsWord(phrase));
}
