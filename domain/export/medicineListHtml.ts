import type { Formatter } from '@/domain/formatter';
import { groupItemsBySchedule } from '@/domain/items/groupItemsBySchedule';

import { html, type Html } from './html';
import { renderItemTable } from './itemTable';
import {
  type ListedItem,
  listRecentDates,
  listRecentDoseRows,
  type MedicineList,
} from './medicineList';
import { MEDICINE_LIST_STYLES } from './medicineListStyles';
import { renderRecentDoseTable } from './recentDoseTable';

function renderAllergies(names: string[]): Html {
  return html`<section class="allergies ${names.length > 0 && 'recorded'}">
    <p class="caption">Allergies</p>
    <p>${names.join('; ') || 'None recorded in the app'}</p>
  </section>`;
}

function renderItemSections(items: ListedItem[], formatter: Formatter): Html {
  if (items.length === 0) {
    return html`<h2>Medicines and supplements</h2>
      <p>None recorded in the app.</p>`;
  }
  const { scheduled, asNeeded, finished } = groupItemsBySchedule(items);
  const sections: [string, ListedItem[]][] = [
    ['On a schedule', scheduled],
    ['As needed', asNeeded],
    ['Ended courses', finished],
  ];
  return html`${sections.map(
    ([title, sectionItems]) =>
      sectionItems.length > 0 &&
      html`<h2>${title} (${sectionItems.length})</h2>
        ${renderItemTable(sectionItems, formatter)}`,
  )}`;
}

function renderRecentDoses(list: MedicineList, formatter: Formatter): Html {
  const dates = listRecentDates(list.createdAt.date);
  const rows = listRecentDoseRows(list);
  const from = formatter.formatDate(dates[0], 'monthDay');
  const to = formatter.formatDate(list.createdAt.date, 'withYear');
  return html`<section class="no-page-break">
    <h2>Doses taken by <bdi>${list.profile.name}</bdi>, ${from} to ${to}</h2>
    ${
      rows.length > 0
        ? renderRecentDoseTable(rows, dates, formatter)
        : html`<p>None recorded on these days.</p>`
    }
  </section>`;
}

/** Returns a self-contained page for printing. It runs no script and loads nothing. */
export function createMedicineListHtml(list: MedicineList, formatter: Formatter): string {
  const { profile, createdAt } = list;
  const date = formatter.formatDate(createdAt.date, 'withYear');
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>Medicine list for ${profile.name}</title>
        ${{ markup: `<style>${MEDICINE_LIST_STYLES}</style>` }}
      </head>
      <body>
        <header>
          <p class="caption">Medicine list</p>
          <h1>${profile.name}</h1>
          <p class="detail">As of ${date}, ${formatter.formatTime(createdAt.time)}</p>
        </header>
        ${renderAllergies(list.allergyNames)}
        ${
          profile.notes &&
          html`<h2>Notes</h2>
            <p class="user-text">${profile.notes}</p>`
        }
        ${renderItemSections(list.items, formatter)} ${renderRecentDoses(list, formatter)}
        <footer class="detail">
          Entered by <bdi>${profile.name}</bdi> or a caregiver in the Doseleaf app, and not checked
          by a clinician. This is not a prescription or a medical record.
        </footer>
      </body>
    </html>`.markup;
}
