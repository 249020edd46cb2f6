import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_COLORS, LIGHT_COLORS, RADII, type ThemeColors } from './constants/theme';

function mapValues<Value>(
  record: Record<string, Value>,
  convert: (value: Value, name: string) => string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, convert(value, name)]),
  );
}

/** Returns each color as a variable of RGB channels, which lets a class add an opacity. */
function buildColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${name}`,
      [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' '),
    ]),
  );
}

export default {
  content: [`${__dirname}/App.tsx`, `${__dirname}/{components,navigation,pages}/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(LIGHT_COLORS, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': buildColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(DARK_COLORS) },
      });
    }),
  ],
} satisfies Config;
