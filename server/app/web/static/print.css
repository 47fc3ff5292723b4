/* Paper: dark text on white in either theme, without controls. */

@page {
  margin: 14mm;
}

:root {
  --background: #fff;
  --surface: #fff;
  --nested-surface: #fff;
  --card-radius: 10px;

  color-scheme: light;
  font-size: 13px;
}

body,
main {
  display: block;
  min-height: 0;
  padding: 0 1px;
}
main > * {
  margin-bottom: 12px;
}

.account button,
.page-actions,
.week,
.site-footer,
.month-picker nav,
.subtitle .icon,
.row .icon,
.meal .tile {
  display: none;
}

.hero {
  border: 1px solid var(--border);
}
.hero,
.meal,
.rows > li {
  break-inside: avoid;
}
.meal {
  padding: 10px 16px 4px;
}
.row {
  padding-block: 5px;
}
