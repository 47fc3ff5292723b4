import { formatDate, formatTime } from './dates';
import type { DaySummary } from './daySummary';
import { filterByMeal, type Entry } from './diary';
import { formatGoalBalance, getGoalGrams, getGoalStatus, type GoalScope } from './goals';
import { html, type Html } from './html';
import { MEAL_LABELS, MEALS } from './meals';
import { formatDecimal, formatGrams } from './numbers';
import { getHeadlineCount, getTotals, type Headline, type Totals } from './nutrition';
import { formatAmount } from './portionText';
import type { Settings } from './settings';
import { formatTotal } from './totalsText';

function renderNutrientCells(totals: Totals): Html[] {
  const values = [
    formatGrams(totals.carbs),
    formatTotal(totals, 'fiber'),
    formatGrams(totals.netCarbs),
    formatTotal(totals, 'kcal'),
  ];
  return values.map((value) => html`<td class="number">${value}</td>`);
}

function renderGoal(totalGrams: number, goalGrams: number, headline: Headline): Html {
  if (goalGrams === 0) return html``;
  const goalText = `goal ${formatDecimal(goalGrams)} ${headline === 'net' ? 'g net' : 'g'}`;
  const excess =
    getGoalStatus(totalGrams, goalGrams) === 'over'
      ? html` · <span class="over">${formatGoalBalance(totalGrams, goalGrams)}</span>`
      : '';
  return html`<span class="muted">· ${goalText}${excess}</span>`;
}

function renderTotalRow(day: DaySummary, scope: GoalScope, headline: Headline): Html {
  const isDay = scope === 'day';
  const totals = isDay ? day.totals : getTotals(filterByMeal(day.entries, scope));
  const goalGrams = getGoalGrams(day.goals, scope, headline);
  const goal = renderGoal(getHeadlineCount(totals, headline), goalGrams, headline);
  return html`<tr class="${isDay ? 'total' : 'meal'}">
    <td colspan="2">${isDay ? 'Day total' : MEAL_LABELS[scope]} ${goal}</td>
    ${renderNutrientCells(totals)}
  </tr>`;
}

function renderEntryRow(entry: Entry, { units }: Settings): Html {
  return html`<tr>
    <td class="muted">${entry.time === null ? '' : formatTime(entry.time)}</td>
    <td>
      <bdi>${entry.foodSnapshot.name}</bdi>
      <span class="muted">· <bdi>${formatAmount(entry, units)}</bdi></span>
    </td>
    ${renderNutrientCells(getTotals([entry]))}
  </tr>`;
}

/** Renders the table of one day: each logged meal's total and foods, then the day's total. */
export function renderReportDay(day: DaySummary, settings: Settings): Html {
  const mealRows = MEALS.flatMap((meal) => {
    const entryRows = filterByMeal(day.entries, meal).map((entry) =>
      renderEntryRow(entry, settings),
    );
    if (entryRows.length === 0) return [];
    return [renderTotalRow(day, meal, settings.headline), ...entryRows];
  });
  return html`<table class="day">
    <colgroup>
      <col class="time" />
      <col />
      <col class="value" span="4" />
    </colgroup>
    <thead>
      <tr>
        <th class="date" colspan="2">${formatDate(day.date, 'EEEE, MMMM d, yyyy')}</th>
        <th class="number">Carbs</th>
        <th class="number">Fiber</th>
        <th class="number">Net carbs</th>
        <th class="number">Calories</th>
      </tr>
    </thead>
    <tbody>
      ${mealRows} ${renderTotalRow(day, 'day', settings.headline)}
    </tbody>
  </table>`;
}
