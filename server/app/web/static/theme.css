/* Fonts and design tokens. The values are the app's. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin-ext.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: 'Space Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/space-grotesk-bold.woff2');
}

:root {
  --background: #eff6e0;
  --surface: #f7faef;
  --nested-surface: #e9f0da;
  --border: #dce3d1;
  --text: #1c2a1e;
  --secondary-text: #5b6b5a;
  --primary: #28502e;
  --on-primary: #fff;
  --action: #47682c;
  --soft-fill: #dce7d2;
  --bar-track: #dce3d1;
  --bar-within: #47682c;
  --bar-warning: #b26a00;
  --warning: #8a5a00;
  --danger: #b3453d;
  --hero-end: #152a18;

  --card-radius: 22px;
  --control-radius: 14px;
  --touch-target: 44px;
  --text-font: Inter, system-ui, sans-serif;
  --title-font: 'Space Grotesk', var(--text-font);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #011627;
    --surface: #0f1b17;
    --nested-surface: #152520;
    --border: #22322c;
    --text: #eff6e0;
    --secondary-text: #9bb09c;
    --primary: #aec3b0;
    --on-primary: #16241a;
    --action: #8fae7a;
    --soft-fill: #25352a;
    --bar-track: #22322c;
    --bar-within: #8fae7a;
    --bar-warning: #e0a84e;
    --warning: #e0a84e;
    --danger: #e08079;
    --hero-end: #011a0f;
  }
}

@media screen {
  .hero {
    --text: #fff;
    --secondary-text: #dce7d2;
    --nested-surface: rgb(255 255 255 / 10%);
    --bar-track: rgb(255 255 255 / 18%);
    --bar-within: #c5dfa5;
    --bar-warning: #ebc27a;
    --warning: #ebc27a;
    --danger: #f0a39c;

    background: linear-gradient(135deg, #28502e, var(--hero-end));
  }
}

.status-none,
.status-within {
  --status-bar: var(--bar-within);
  --status-text: var(--text);
}

.status-warning {
  --status-bar: var(--bar-warning);
  --status-text: var(--warning);
}

.status-over {
  --status-bar: var(--danger);
  --status-text: var(--danger);
}
