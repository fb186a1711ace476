import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK_COLOURS, LIGHT_COLOURS, type Colours } from './src/theme/colours';
import { RADII, SPACING } from './src/theme/spacing';
import { FONT_FAMILIES, FONT_SIZES } from './src/theme/type';

function toVariables(colours: Colours): Record<string, string> {
  return Object.fromEntries(Object.entries(colours).map(([role, value]) => [`--${role}`, value]));
}

const colourVariables = plugin(({ addBase }) => {
  addBase({
    ':root': toVariables(LIGHT_COLOURS),
    '@media (prefers-color-scheme: dark)': { ':root': toVariables(DARK_COLOURS) },
  });
});

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  plugins: [colourVariables],
  theme: {
    colors: Object.fromEntries(Object.keys(LIGHT_COLOURS).map((role) => [role, `var(--${role})`])),
    spacing: SPACING,
    borderRadius: RADII,
    fontFamily: FONT_FAMILIES,
    fontSize: FONT_SIZES,
  },
} satisfies Config;
