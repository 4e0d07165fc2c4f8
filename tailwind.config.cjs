const { spacing } = require('tailwindcss/defaultTheme');
const palette = require('./src/shared/ui/theme/palette.json');

const toKebabCase = name => name.replace(/[A-Z]/g, '-$&').toLowerCase();

// In pixels, so that a browser's larger text doesn't lose its room to larger gaps.
const fixedSpace = Object.fromEntries(
  Object.entries(spacing).map(([step, size]) => [
    step,
    size.replace(/(.+)rem/, (_, rems) => `${rems * 16}px`),
  ]),
);

// These would give every element dozens of CSS variables, which a browser is slow to work out.
const BUILT_ON_VARIABLES = [
  'backdropFilter',
  'backgroundOpacity',
  'borderOpacity',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'textOpacity',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{src,web}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(
    BUILT_ON_VARIABLES.map(name => [name, false]),
  ),
  theme: {
    // Only the theme's roles exist as classes. ThemeProvider gives them their values.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palette.light).map(role => [
          toKebabCase(role),
          `rgb(var(--${role}) / <alpha-value>)`,
        ]),
      ),
    },
    extend: {
      // One family a weight: Android finds a font by file name, iOS by PostScript name, and these are both.
      fontFamily: {
        sans: ['Inter-Regular', 'sans-serif'],
        strong: ['Inter-SemiBold', 'sans-serif'],
        heavy: ['Inter-Bold', 'sans-serif'],
      },
      padding: fixedSpace,
      margin: fixedSpace,
      gap: fixedSpace,
      minHeight: fixedSpace,
      maxWidth: { page: '1200px', narrow: '640px' },
    },
  },
};
