import { deleteEvents, insertEvents } from '@/db/doseEventRepository';
import { selectEventsBetween } from '@/db/doseHistoryRepository';
import { type DoseEvent, isOverdue } from '@/domain/doses/doseEvent';
import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, toInstant, toWallClock } from '@/domain/wallClock';
import { identifyBarcode } from '@/services/api';
import { writeDoses } from '@/services/doses/doseContext';
import { logAsNeededDose } from '@/services/doses/logAsNeededDose';
import { refreshEvents } from '@/services/doses/refreshEvents';
import { saveItem } from '@/services/items/saveItem';
import { cacheLabel } from '@/services/labels/loadLabel';
import { createProfile } from '@/services/profiles/profiles';
import type { Services } from '@/services/services';

import { listSamplePeople, type SampleItem } from './samplePeople';

const HISTORY_DAY_COUNT = 42;

/** Returns null when the server is not running or does not serve the sample records. */
async function fetchLabelId(services: Services, code: string): Promise<string | null> {
  const request = identifyBarcode({ client: services.api, body: { code }, throwOnError: true });
  const label = await request.then(
    ({ data }) => data.label,
    () => null,
  );
  if (!label) return null;
  await cacheLabel(services, label);
  return label.id;
}

async function addSampleItem(services: Services, profileId: string, sample: SampleItem) {
  const { barcode, takenHoursAgo = [], ...fields } = sample;
  const now = services.clock.getNow().getTime();
  const labelRecordId = barcode ? await fetchLabelId(services, barcode) : null;
  const details = { ...NEW_ITEM_DETAILS, ...fields, labelRecordId };

  // A course gets its history from `pastDoseChoice`. Other items are saved as of weeks ago.
  const isCourse = details.courseEnd !== null || details.courseDoseCount !== null;
  const savedAt = new Date(isCourse ? now : now - HISTORY_DAY_COUNT * DAY_MS);
  const clock = { ...services.clock, getNow: () => savedAt };
  const result = await saveItem(
    { ...services, clock },
    { profileId, details, pastDoseChoice: 'taken' },
  );
  if (result.status !== 'saved') return;
  for (const hours of takenHoursAgo) {
    await logAsNeededDose(services, result.item.id, new Date(now - hours * HOUR_MS));
  }
}

/** Most doses are taken a few minutes late; a fixed few are missed or skipped. */
function answerSampleEvent(event: DoseEvent, index: number, timeZone: string): DoseEvent {
  if (index % 37 === 11) return { ...event, state: 'missed' };
  const actedAt = new Date(+toInstant(event, timeZone) + ((index * 7) % 25) * MINUTE_MS);
  return { ...event, state: index % 61 === 29 ? 'skipped' : 'taken', actedAt };
}

function answerPastDoses(services: Services, profileId: string): Promise<void> {
  return writeDoses(services, async (context) => {
    const { connection, now } = context;
    await refreshEvents(context);
    const from = addDays(now.date, -HISTORY_DAY_COUNT);
    const events = await selectEventsBetween(connection, { profileId, from, to: now.date });
    const unanswered = events.filter((event) => event.state !== 'taken' && isOverdue(event, now));
    await deleteEvents(
      connection,
      unanswered.map(({ id }) => id),
    );
    await insertEvents(
      connection,
      unanswered.map((event, index) => answerSampleEvent(event, index, now.timeZone)),
    );
  });
}

/** Adds three people with allergies, items of every kind and six weeks of history. */
export async function loadSampleFamily(services: Services): Promise<void> {
  const today = toWallClock(services.clock.getNow(), services.clock.getTimeZone()).date;
  for (const { items, ...person } of listSamplePeople(today)) {
    const profile = await createProfile(services, person);
    for (const item of items) await addSampleItem(services, profile.id, item);
    await answerPastDoses(services, profile.id);
  }
}
