/** What the preview can play. The first choice of each is the default. */
export const SCENARIOS = {
  position: ['Cork', 'London', 'no fix', 'denied', 'switched off'],
  connection: ['online', 'offline'],
  camera: ['allowed', 'denied'],
} as const;

export type Subject = keyof typeof SCENARIOS;

export function playing<Name extends Subject>(subject: Name): (typeof SCENARIOS)[Name][number] {
  const choices: readonly (typeof SCENARIOS)[Name][number][] = SCENARIOS[subject];
  const saved = localStorage.getItem(`scenario:${subject}`);
  return choices.find((choice) => choice === saved) ?? SCENARIOS[subject][0];
}

export function play(subject: Subject, choice: string): void {
  localStorage.setItem(`scenario:${subject}`, choice);
}
