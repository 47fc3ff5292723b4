/* Cards, buttons, bars and rows that several pages share. */

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--soft-fill);
  color: var(--primary);
}

.pill,
.round,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--primary);
  font-weight: 600;
}
.pill {
  padding: 0 16px;
  font-size: 0.9375rem;
}
.pill:hover,
.round[href]:hover {
  background: var(--soft-fill);
}
.round[aria-disabled] {
  opacity: 0.4;
}
.button {
  min-height: 50px;
  padding: 0 24px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--action);
  color: var(--on-primary);
}
.button:hover {
  background: var(--primary);
}

@media (prefers-reduced-motion: no-preference) {
  .pill,
  .round,
  .button {
    transition:
      transform 0.1s,
      background-color 0.1s;
  }
  .pill:active,
  .round[href]:active,
  .button:active {
    transform: scale(0.96);
  }
}

.hero {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: var(--card-radius);
  color: var(--secondary-text);
}
.hero h1,
.hero b,
.hero dd {
  color: var(--text);
}
.hero-figures {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 4px 12px;
}
.hero-label {
  display: block;
  font-size: 0.875rem;
}
.hero-number {
  margin-right: 4px;
  font-size: 2.625rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
  font-variant-numeric: tabular-nums;
}
.hero-aside {
  margin-left: auto;
  padding-bottom: 4px;
  font-size: 0.875rem;
  text-align: right;
}
.hero-aside b {
  display: block;
  font-size: 0.9375rem;
}

b.status-text {
  color: var(--status-text);
  white-space: nowrap;
}
.bar {
  display: block;
  width: 100%;
  height: 8px;
}
.bar-track {
  fill: var(--bar-track);
}
.bar-fill {
  fill: var(--status-bar);
}

.rows {
  padding-block: 0;
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}
.row-text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-title,
.figures b {
  color: var(--text);
  font-size: 1rem;
}
.row-title {
  font-weight: 500;
}
.row time {
  white-space: nowrap;
}
.figures {
  display: grid;
  flex: none;
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  width: 100%;
  max-width: 480px;
  margin: 6vh auto 0;
  padding: 32px 24px;
  text-align: center;
}
.message .tile {
  width: 72px;
  height: 72px;
  margin-bottom: 4px;
}
.message .icon {
  width: 32px;
  height: 32px;
}
.message p {
  color: var(--secondary-text);
  text-wrap: balance;
}
.message .button {
  width: 100%;
  margin-top: 12px;
}
.steps {
  display: grid;
  gap: 8px;
  width: 100%;
  padding: 16px 16px 16px 36px;
  border-radius: var(--control-radius);
  background: var(--nested-surface);
  font-size: 0.9375rem;
  text-align: left;
  overflow-wrap: anywhere;
}

@media screen and (max-width: 374px) {
  .hero-aside {
    width: 100%;
    padding: 0;
    text-align: left;
  }
  .hero-aside b {
    display: inline;
  }
}

@media screen and (min-width: 840px) {
  .hero {
    padding: 24px;
  }
}
