import { describeTakenCount } from '@/domain/doses/describeTakenCount';
import type { Formatter } from '@/domain/formatter';
import { describeSchedule } from '@/domain/items/describeSchedule';
import type { LabelSummary } from '@/domain/label';
import type { LocalDate, LocalTime } from '@/domain/wallClock';

import { html, type Html } from './html';
import type { ListedItem } from './medicineList';

const MAX_LISTED_INGREDIENT_COUNT = 4;

/** Names no strength: a label can cover several, and the item does not record which one it is. */
function describeLabel({ activeIngredients, productName, kind }: LabelSummary): string {
  const names = activeIngredients.slice(0, MAX_LISTED_INGREDIENT_COUNT).map(({ name }) => name);
  const omittedCount = activeIngredients.length - names.length;
  const contents = names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
  return `${kind === 'supplement' ? 'Supplement label' : 'Label'}: ${contents || productName}`;
}

function describeDates(item: ListedItem, formatter: Formatter): string | null {
  const { course, courseStart, isAsNeeded, lastTakenAt } = item;
  const formatDate = (date: LocalDate) => formatter.formatDate(date, 'withYear');
  if (isAsNeeded) {
    return lastTakenAt && `Last taken ${formatter.formatInstantDate(lastTakenAt, 'withYear')}`;
  }
  if (!courseStart) return null;
  if (!course?.endDate) return `From ${formatDate(courseStart)}`;
  return `${formatDate(courseStart)} to ${formatDate(course.endDate)}`;
}

/** Keeps a line from breaking inside "8:00 PM". */
function describeNonBreakingSchedule(item: ListedItem, formatter: Formatter): string {
  const formatTime = (time: LocalTime) => formatter.formatTime(time).replace(/ /g, '\u00A0');
  return describeSchedule(item, { ...formatter, formatTime });
}

function renderDetail(detail: string | null): Html {
  return html`${detail && html`<p class="detail">${detail}</p>`}`;
}

/** Each item has its own `tbody`, so that no page break separates it from its note. */
function renderItem(item: ListedItem, formatter: Formatter): Html {
  const { name, label, doseText, course, notes } = item;
  return html`<tbody>
    <tr>
      <th scope="row">${name}${renderDetail(label && describeLabel(label))}</th>
      <td>${doseText || renderDetail('Not recorded')}</td>
      <td>
        ${describeNonBreakingSchedule(item, formatter)}
        ${renderDetail(describeDates(item, formatter))}
        ${renderDetail(course && describeTakenCount(course))}
      </td>
    </tr>
    ${
      notes &&
      html`<tr>
        <td colspan="3" class="note detail user-text">Note: ${notes}</td>
      </tr>`
    }
  </tbody>`;
}

export function renderItemTable(items: ListedItem[], formatter: Formatter): Html {
  return html`<table>
    <thead>
      <tr>
        <th style="width: 34%">Medicine</th>
        <th style="width: 23%">Dose</th>
        <th>When</th>
      </tr>
    </thead>
    ${items.map((item) => renderItem(item, formatter))}
  </table>`;
}
