import { formatDate, type DateRange } from './dates';
import { html, type Html } from './html';
import { MEAL_LABELS } from './meals';
import { formatGrams, UNKNOWN_VALUE } from './numbers';
import { HEADLINE_LABELS, type CarbCounts, type Headline } from './nutrition';
import { formatShare, type TrendBar, type Trends } from './trends';

interface SummaryRow {
  label: Html;
  count: number;
  carbCounts: CarbCounts | null;
}

function renderFigures(trends: Trends): Html[] {
  const { dayAverage, loggedDays, bars, goalDayCount, withinGoalDayCount } = trends;
  const withinGoal = goalDayCount > 0 ? `${withinGoalDayCount} of ${goalDayCount}` : UNKNOWN_VALUE;
  return [
    { value: formatGrams(dayAverage?.carbs ?? null), label: 'Average carbs a day' },
    { value: formatGrams(dayAverage?.netCarbs ?? null), label: 'Average net carbs a day' },
    { value: `${loggedDays.length} of ${bars.length}`, label: 'Days logged' },
    { value: withinGoal, label: 'Days within goal' },
  ].map(({ value, label }) => html`<div class="figure"><b>${value}</b>${label}</div>`);
}

function renderColumn({ totalGrams, goalGrams, status }: TrendBar, scaleGrams: number): Html {
  const toPercent = (grams: number): string => `${((grams / scaleGrams) * 100).toFixed(1)}%`;
  const bar =
    totalGrams === null
      ? ''
      : html`<div class="bar ${status}" style="height: ${toPercent(totalGrams)}"></div>`;
  const goal =
    goalGrams === 0 ? '' : html`<div class="goal" style="bottom: ${toPercent(goalGrams)}"></div>`;
  return html`<div class="column">${bar}${goal}</div>`;
}

function renderChart({ bars, scaleGrams, goalDayCount }: Trends, range: DateRange): Html {
  const goalLegend = goalDayCount > 0 ? ' The line is the daily goal.' : '';
  return html`<div class="chart">${bars.map((bar) => renderColumn(bar, scaleGrams))}</div>
    <div class="axis muted">
      <span>${formatDate(range.from, 'MMM d')}</span>
      <span>The scale runs from 0 to ${formatGrams(scaleGrams)}.${goalLegend}</span>
      <span>${formatDate(range.to, 'MMM d')}</span>
    </div>`;
}

function renderTable(labelHeading: string, countHeading: string, rows: SummaryRow[]): Html {
  const bodyRows = rows.map(
    ({ label, count, carbCounts }) =>
      html`<tr>
        <td>${label}</td>
        <td class="number">${count}</td>
        <td class="number">${formatGrams(carbCounts?.carbs ?? null)}</td>
        <td class="number">${formatGrams(carbCounts?.netCarbs ?? null)}</td>
      </tr>`,
  );
  return html`<table>
    <colgroup>
      <col />
      <col class="value" span="3" />
    </colgroup>
    <thead>
      <tr>
        <th>${labelHeading}</th>
        <th class="number">${countHeading}</th>
        <th class="number">Carbs</th>
        <th class="number">Net carbs</th>
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** Renders the first page: key figures, the daily chart, meal averages and the top foods. */
export function renderReportSummary(trends: Trends, range: DateRange, headline: Headline): Html {
  const countName = HEADLINE_LABELS[headline].toLowerCase();
  const mealRows = trends.mealAverages.map(({ meal, average }) => ({
    label: html`${MEAL_LABELS[meal]}`,
    count: average?.dayCount ?? 0,
    carbCounts: average,
  }));
  const foodRows = trends.topFoods.map((food) => {
    const details = [food.vendorName, formatShare(food.share)].filter(Boolean).join(' · ');
    return {
      label: html`<bdi>${food.name}</bdi> <span class="muted">· <bdi>${details}</bdi></span>`,
      count: food.entryCount,
      carbCounts: food,
    };
  });
  const topFoods = html`<h2>Foods that added the most ${countName}, in total</h2>
    ${renderTable('Food', 'Entries', foodRows)}`;
  return html`<div class="figures">${renderFigures(trends)}</div>
    <h2>Daily ${countName}</h2>
    ${renderChart(trends, range)}
    <h2>Average per meal</h2>
    ${renderTable('Meal', 'Days', mealRows)} ${foodRows.length > 0 ? topFoods : ''}`;
}
