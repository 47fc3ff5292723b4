/* Element defaults and the page frame. */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1040px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.35 var(--text-font);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 16px;
}

h1,
h2 {
  font: 700 1.625rem/1.2 var(--title-font);
}
h2 {
  font-size: 1.125rem;
}
b {
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input {
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* Space Grotesk's 1 is easy to misread as 7. */
.digits {
  font-family: var(--text-font);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.site-header,
.site-footer,
.page-heading,
.account,
.page-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.site-header {
  padding: 12px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  font: 700 1.125rem var(--title-font);
}
.account {
  min-width: 0;
  gap: 12px;
}
.account-email {
  overflow: hidden;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.site-footer {
  flex-wrap: wrap;
  padding: 8px 8px 24px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.live-status:not(:empty)::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--bar-warning);
}
.live-status.is-live::before {
  background: var(--bar-within);
}

.page-heading {
  position: relative;
  align-items: flex-start;
}
.subtitle {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  min-height: var(--touch-target);
  margin: -8px 0;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}
.subtitle:hover {
  color: var(--text);
}
.subtitle .icon {
  width: 16px;
  height: 16px;
}

@media screen and (max-width: 599px) {
  .account-email,
  .print-button {
    display: none;
  }
}

@media screen and (max-width: 359px) {
  h1 {
    font-size: 1.3125rem;
  }
}

@media screen and (min-width: 840px) {
  body {
    padding: 0 32px;
  }
  main {
    gap: 16px;
  }
  .site-header {
    padding: 20px 0 28px;
  }
}
