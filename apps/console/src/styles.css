@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-ink antialiased [overflow-wrap:anywhere];
  }
  h1 {
    @apply text-3xl font-semibold;
  }
  h2 {
    @apply text-xl font-semibold;
  }
  h3 {
    @apply text-lg font-semibold;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand-fill;
  }
}

@layer components {
  .card {
    @apply flex flex-col gap-3 rounded-2xl border border-line bg-page p-5;
  }
  .row {
    @apply flex flex-wrap items-center gap-3;
  }
  .note {
    @apply text-sm text-muted;
  }
  .link {
    @apply font-medium text-brand underline underline-offset-2;
  }
  .field {
    @apply min-h-11 w-full rounded-xl border border-line-field px-4 py-2.5 font-normal placeholder:text-muted;
  }
}
