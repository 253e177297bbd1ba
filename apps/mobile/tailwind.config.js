const { COLORS } = require('../../packages/shared/src/theme.ts');

// Onest has no ₹ and no Indian scripts. Phones fall back by themselves; browsers need to be told.
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const font = (name) => (isWeb ? [name, 'system-ui', 'sans-serif'] : [name]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: COLORS,
      fontFamily: {
        onest: font('Onest_400Regular'),
        'onest-medium': font('Onest_500Medium'),
        'onest-semibold': font('Onest_600SemiBold'),
        'onest-bold': font('Onest_700Bold'),
      },
    },
  },
};
