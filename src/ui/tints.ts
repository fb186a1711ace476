/** The ground that goes behind each tone of text. */
export const TINTS = {
  lost: 'bg-lost-tint',
  found: 'bg-found-tint',
  accent: 'bg-accent-tint',
  caution: 'bg-caution-tint',
  soft: 'bg-recessed',
};

export type Tint = keyof typeof TINTS;
