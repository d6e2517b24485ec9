import type { Formatter } from '@/domain/formatter';
import type { LocalDate } from '@/domain/wallClock';

import { html, type Html } from './html';
import type { DoseCounts, RecentDoseRow } from './medicineList';

/** Returns "1/2" for scheduled doses, "3×" for as-needed doses, or both. */
function formatDoseCounts({ takenCount, scheduledCount, asNeededCount }: DoseCounts): string {
  const scheduled = scheduledCount > 0 ? `${takenCount}/${scheduledCount}` : '';
  const asNeeded = asNeededCount > 0 ? `${asNeededCount}×` : '';
  return `${scheduled} ${asNeeded}`.trim();
}

function renderDay(counts: DoseCounts): Html {
  const className = counts.takenCount < counts.scheduledCount ? 'incomplete' : '';
  return html`<td class="${className}">${formatDoseCounts(counts)}</td>`;
}

function renderRow({ name, isDeleted, days, total }: RecentDoseRow): Html {
  return html`<tbody>
    <tr>
      <th scope="row">${name}${isDeleted && html`<p class="detail">Removed from the list</p>`}</th>
      ${days.map(renderDay)}
      <td class="total">${formatDoseCounts(total)}</td>
    </tr>
  </tbody>`;
}

export function renderRecentDoseTable(
  rows: RecentDoseRow[],
  dates: LocalDate[],
  formatter: Formatter,
): Html {
  const renderDate = (date: LocalDate) =>
    html`<th>${formatter.formatDate(date, 'weekdayShort')}<br />${Number(date.slice(-2))}</th>`;
  return html`<p class="detail">
      1/2 means that one of two scheduled doses was marked as taken; the other was skipped or not
      marked. 2× means two doses taken as needed. Doses still to come today are not counted.
    </p>
    <table class="doses">
      <thead>
        <tr>
          <th>Medicine</th>
          ${dates.map(renderDate)}
          <th class="total">Total</th>
        </tr>
      </thead>
      ${rows.map(renderRow)}
    </table>`;
}
