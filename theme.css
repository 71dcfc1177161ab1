/* Without Tailwind's reset: React Native has its own, and a second slows every restyle in a browser. */
@layer theme, base, components, utilities;
@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' layer(utilities);
@import 'uniwind';

/* Inline, so that lengths compile to constants and not to variables. */
@theme inline {
  --text-*: initial;
  --radius-*: initial;
  --shadow-*: initial;

  /* Spacing does not grow with the text size. The type scale is in components/ui/typeScale.ts. */
  --spacing: 6px;
  --spacing-tap: 44px;
  --spacing-control: 56px;
  --spacing-ruler: 48px;

  --radius-sm: 12px;
  --radius-md: 18px;
  --radius-lg: 24px;

  --shadow-card: 0 5px 14px #123c3417;
  --shadow-float: 0 6px 16px #00000040;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #f2f8f6;
      --color-card: #ffffff;
      --color-well: #e8f4f1;
      --color-ink: #17211f;
      --color-muted: #53645f;
      --color-divider: #d8e7e3;
      --color-edge: #6e8f88;
      --color-accent: #1f7a68;
      --color-on-accent: #ffffff;
      --color-accent-deep: #155a4c;
      --color-scrim: #0e161499;
      --color-very-low: #7f1420;
      --color-very-low-mark: #7f1420;
      --color-very-low-tint: #f5dde0;
      --color-low: #c62828;
      --color-low-mark: #dc3b35;
      --color-low-tint: #fde9e7;
      --color-in-range: #1b7340;
      --color-in-range-mark: #2e9a5a;
      --color-in-range-tint: #e3f4e8;
      --color-high: #8a6100;
      --color-high-mark: #bf8a00;
      --color-high-tint: #fff3d1;
      --color-very-high: #b34700;
      --color-very-high-mark: #e2620e;
      --color-very-high-tint: #ffebdb;
      --color-carbs: #8656b8;
      --color-rapid: #2678c9;
      --color-basal: #3b4a7a;
    }

    @variant dark {
      --color-page: #0e1614;
      --color-card: #182320;
      --color-well: #22302c;
      --color-ink: #eaf3f0;
      --color-muted: #a3b7b1;
      --color-divider: #2c3c37;
      --color-edge: #6f8c85;
      --color-accent: #5ccbb2;
      --color-on-accent: #08211b;
      --color-accent-deep: #8fe0cd;
      --color-scrim: #000000b3;
      --color-very-low: #ff9dab;
      --color-very-low-mark: #cc3650;
      --color-very-low-tint: #5e101d;
      --color-low: #ff8f85;
      --color-low-mark: #ff6b5e;
      --color-low-tint: #43201d;
      --color-in-range: #6fd695;
      --color-in-range-mark: #47b873;
      --color-in-range-tint: #173523;
      --color-high: #f2c94c;
      --color-high-mark: #e8b92e;
      --color-high-tint: #3a300f;
      --color-very-high: #ffa35c;
      --color-very-high-mark: #f58536;
      --color-very-high-tint: #42270f;
      --color-carbs: #c4a0f0;
      --color-rapid: #6db3f7;
      --color-basal: #a9b4dc;
    }
  }
}
