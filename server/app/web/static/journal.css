/* The journal page. */

.month-picker summary {
  list-style: none;
}
.month-picker summary::-webkit-details-marker {
  display: none;
}
.month-picker nav {
  position: absolute;
  z-index: 1;
  top: calc(100% + 8px);
  left: 0;
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;
  width: 288px;
  max-height: 60vh;
  overflow-y: auto;
  box-shadow: 0 12px 32px rgb(0 0 0 / 25%);
}
.month-picker b {
  grid-column: 1 / -1;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.month-picker a + b {
  margin-top: 8px;
}
.month-picker a {
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  border-radius: var(--control-radius);
  background: var(--nested-surface);
  font-weight: 500;
}
.month-picker a:hover {
  background: var(--soft-fill);
}
.month-picker a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  font-size: 0.75rem;
}
.chart a {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
}
.chart a:hover rect {
  opacity: 0.75;
}
.chart svg {
  width: 100%;
  height: 112px;
  overflow: visible;
}
.chart line {
  stroke: var(--secondary-text);
  stroke-dasharray: 3 100%;
  stroke-dashoffset: -3;
  opacity: 0.7;
}

.journal-days .row:hover .row-title {
  text-decoration: underline;
}
.journal-days .icon {
  width: 16px;
  height: 16px;
}
.journal-days .bar {
  display: none;
}

@media print, (min-width: 600px) {
  .chart line {
    stroke-dasharray: 4 4;
    stroke-dashoffset: 0;
  }

  .journal-days {
    padding-inline: 24px;
  }
  .journal-days .bar {
    display: block;
    flex: 1.5;
  }
  .journal-days .figures {
    min-width: 96px;
  }
}

@media screen and (min-width: 840px) {
  .chart svg {
    height: 160px;
  }
}

@media screen and (max-width: 374px) {
  .journal-days .icon {
    display: none;
  }
}

@media screen and (max-width: 599px) {
  .chart a:not(:nth-child(7n + 1)) span {
    visibility: hidden;
  }
}
