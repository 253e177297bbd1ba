import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { COLORS } from '../../packages/shared/src/theme.ts';

const api = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

const tailwind = tailwindcss({
  content: [`${import.meta.dirname}/src/**/*.tsx`],
  theme: { extend: { colors: COLORS, fontFamily: { sans: ['Onest', 'system-ui', 'sans-serif'] } } },
});

export default defineConfig({
  base: '/console/',
  build: { outDir: '../../dist/console', emptyOutDir: true, chunkSizeWarningLimit: 800 },
  css: { postcss: { plugins: [tailwind] } },
  server: { proxy: { '/api': api, '/uploads': api } },
});
