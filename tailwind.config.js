const { colors, fontFamilies, radii, typeScale } = require('./src/config/theme');

const fontSize = Object.fromEntries(
  Object.entries(typeScale).flatMap(([variant, { size, lineHeight, tracking, devanagariLineHeight }]) => [
    [variant, [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${tracking}px` }]],
    [`${variant}-devanagari`, [`${size}px`, { lineHeight: `${devanagariLineHeight}px` }]],
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontSize,
      fontFamily: fontFamilies,
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
};
