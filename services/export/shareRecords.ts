import { selectEventsBetween } from '@/db/doseHistoryRepository';
import { selectActiveItems } from '@/db/itemRepository';
import { selectItemLabels } from '@/db/labelRepository';
import { selectAllergies } from '@/db/profileRepository';
import { toDose } from '@/domain/doses/dose';
import { getCurrentState, getMsUntilDue, isOpen } from '@/domain/doses/doseEvent';
import { createFileName } from '@/domain/export/fileName';
import { createHistoryCsv } from '@/domain/export/historyCsv';
import { listRecentDates, type MedicineList } from '@/domain/export/medicineList';
import { createMedicineListHtml } from '@/domain/export/medicineListHtml';
import { getFormatter } from '@/domain/formatter';
import type { Profile } from '@/domain/profile';
import { type DoseContext, readDoses } from '@/services/doses/doseContext';
import { selectItemStates } from '@/services/doses/itemStates';
import { selectItemOverviews } from '@/services/items/loadItems';
import type { Services } from '@/services/services';

async function selectMedicineList(context: DoseContext, profile: Profile): Promise<MedicineList> {
  const { connection, now } = context;
  const items = await selectActiveItems(connection, profile.id);
  const overviews = await selectItemOverviews(context, await selectItemStates(context, items));
  const labels = await selectItemLabels(connection, items);
  const [from] = listRecentDates(now.date);
  const events = await selectEventsBetween(connection, {
    profileId: profile.id,
    from,
    to: now.date,
  });
  return {
    profile,
    allergyNames: (await selectAllergies(connection, profile.id)).map(({ name }) => name),
    items: overviews.map((item) => ({
      ...item,
      label: labels.get(item.labelRecordId ?? '') ?? null,
    })),
    recentDoses: events.map((event) => toDose(event, now)),
    createdAt: now,
  };
}

export async function shareMedicineList(services: Services, profile: Profile): Promise<void> {
  const list = await readDoses(services, (context) => selectMedicineList(context, profile));
  await services.files.sharePdf({
    name: createFileName(`medicines ${profile.name}`, list.createdAt.date, 'pdf'),
    html: createMedicineListHtml(list, getFormatter(services.clock.getDisplayPreferences())),
  });
}

/** Includes deleted items, and doses taken ahead of their date. Omits doses that are not yet due. */
export async function shareHistory(services: Services, profile: Profile): Promise<void> {
  const file = await readDoses(services, async ({ connection, now }) => {
    const range = { from: '0000-01-01', to: '9999-12-31' };
    const events = await selectEventsBetween(connection, { profileId: profile.id, ...range });
    const doses = events
      .map((event) => ({ ...event, state: getCurrentState(event, now) }))
      .filter((dose) => !isOpen(dose) || getMsUntilDue(dose, now) <= 0);
    return {
      name: createFileName(`history ${profile.name}`, now.date, 'csv'),
      text: createHistoryCsv(profile.name, doses, now.timeZone),
    };
  });
  await services.files.shareText({ ...file, mimeType: 'text/csv' });
}
