import { hex as contrast } from 'wcag-contrast';
import { DARK_COLOURS, LIGHT_COLOURS } from './colours';

const GROUNDS_OF_TEXT = {
  ink: ['page', 'surface', 'recessed', 'raised'],
  soft: ['page', 'surface', 'recessed'],
  faint: ['page', 'surface', 'recessed'],
  accent: ['page', 'surface', 'accent-tint'],
  lost: ['page', 'surface', 'lost-tint'],
  found: ['found-tint'],
  caution: ['caution-tint'],
  'on-accent': ['accent'],
  page: ['ink'],
  white: ['lost-marker', 'found-marker'],
};

const PAIRS = Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text, ground]),
);

describe.each([
  ['light', LIGHT_COLOURS],
  ['dark', DARK_COLOURS],
])('in the %s scheme', (_, colours) => {
  test.each(PAIRS)('%s text on %s has a contrast of 4.5', (text, ground) => {
    expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
