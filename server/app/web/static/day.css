/* The day page. */

.day-layout,
.day-overview,
.meals {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}

.week {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 4px;
}
.week a {
  display: grid;
  align-content: start;
  justify-items: center;
  min-height: 62px;
  padding-top: 6px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.week a:hover {
  background: var(--soft-fill);
}
.week b {
  color: var(--text);
  font-size: 1rem;
}
.week .dot {
  width: 5px;
  height: 5px;
  margin-top: 2px;
  border-radius: 50%;
  background: var(--action);
}
.week a[aria-current] {
  --text: var(--on-primary);
  --action: var(--on-primary);

  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.stats {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px;
  padding: 10px 4px;
  border-radius: var(--control-radius);
  background: var(--nested-surface);
  text-align: center;
}
.stats div {
  display: flex;
  flex-direction: column-reverse;
}
.stats dt {
  font-size: 0.8125rem;
}
.stats dd {
  font-size: 0.9375rem;
  font-weight: 600;
  white-space: nowrap;
}

.meal {
  padding-bottom: 6px;
}
.meal-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-bottom: 10px;
  font-size: 0.875rem;
}
.meal-heading p {
  width: 100%;
  color: var(--secondary-text);
}
.meal-heading p span {
  white-space: nowrap;
}
.meal-heading div {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
}
.meal .rows {
  margin-top: 4px;
  padding: 0;
}
.meal-empty {
  padding: 10px 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

@media screen and (max-width: 374px) {
  .stats {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
}

@media screen and (min-width: 840px) {
  .day-layout {
    grid-template-columns: 400px minmax(0, 1fr);
    gap: 24px;
  }
  .day-overview {
    position: sticky;
    top: 16px;
  }
  .meal {
    padding-inline: 20px;
  }
}
