import type { DateRange } from './dates';
import type { DiaryExcerpt } from './daySummary';
import { formatDateRange } from './exportRange';
import { html } from './html';
import { renderReportDay } from './reportDay';
import { REPORT_STYLES } from './reportStyles';
import { renderReportSummary } from './reportSummary';
import { getTrends } from './trends';
import type { UnitSystem } from './units';

/** Returns the HTML document that is printed as the PDF report of `range`. */
export function createReportHtml(
  excerpt: DiaryExcerpt,
  range: DateRange,
  units: UnitSystem,
): string {
  const { headline } = excerpt;
  const trends = getTrends(excerpt, range);
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Carb diary, ${formatDateRange(range)}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <h1>Carb diary</h1>
        <p class="range muted">${formatDateRange(range)} · Logged with Crumbtrail</p>
        ${renderReportSummary(trends, range, headline)}
        <div class="notes muted">
          <p>
            Daily averages cover the days with at least one entry, and a meal’s average covers the
            days on which that meal was logged. Totals are summed before rounding.
          </p>
          <p>
            Net carbs are carbs minus fiber and sugar alcohols. Fiber is not subtracted again where
            a label’s carbs already exclude it. A dash is a value that isn’t listed, and a plus sign
            marks a total from which some foods’ values are missing.
          </p>
          <p>All values are estimates from self-reported portions and published food data.</p>
        </div>
        <div class="days">
          ${trends.loggedDays.map((day) => renderReportDay(day, { units, headline }))}
        </div>
      </body>
    </html>`.markup;
}
