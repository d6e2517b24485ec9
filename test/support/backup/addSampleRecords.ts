import { updateEvents } from '@/db/doseEventRepository';
import { selectEventsBetween } from '@/db/doseHistoryRepository';
import { updateItem } from '@/db/itemRepository';
import { upsertLabel } from '@/db/labelRepository';
import { upsertLinkedBarcode } from '@/db/linkedBarcodeRepository';
import { insertAllergy, insertProfile } from '@/db/profileRepository';
import { upsertRecallCheck } from '@/db/recallCheckRepository';
import { chatMessages } from '@/db/schema/chatMessages';
import { upsertZoneChangeNotice } from '@/db/timeZoneRepository';
import { type ItemDetails, NEW_ITEM_DETAILS } from '@/domain/items/item';
import { toProduct } from '@/domain/labels/productIdentity';
import { addDays, MINUTE_MS } from '@/domain/wallClock';
import { type DoseContext, type DoseServices, writeDoses } from '@/services/doses/doseContext';
import { logAsNeededDose } from '@/services/doses/logAsNeededDose';
import { refreshEvents } from '@/services/doses/refreshEvents';
import { deleteItem } from '@/services/items/deleteItem';
import { saveItem } from '@/services/items/saveItem';
import { createLabel } from '@/test/support/createLabel';
import { createRecall } from '@/test/support/createRecall';

const TODAY = '2027-06-07';

export const SAMPLE_NOTES = 'Crème, "sugar-free"\r\nthen\\ water; it’s O\'Neil\'s 💊';

const LABEL = createLabel({
  purpose: 'Antihistamine',
  directions: 'One tablet daily',
  warnings: 'Ask a doctor before use',
  sections: [
    {
      topic: 'directions',
      heading: 'Directions',
      blocks: [
        { type: 'paragraph', text: 'One tablet daily' },
        {
          type: 'table',
          rows: [
            ['Age', 'Dose'],
            ['Adults', '1 tablet'],
          ],
          headerRowCount: 1,
        },
      ],
    },
  ],
  ingredientSynonyms: [{ ingredient: 'Lactose Monohydrate', synonyms: ['milk sugar'] }],
  ingredientStatements: ['Contains milk'],
  productCodes: ['00012345678905'],
});

async function addProfile(
  { connection, createId, now }: DoseContext,
  name: string,
  allergy: string,
) {
  const profile = {
    id: createId(),
    name,
    notes: SAMPLE_NOTES,
    isPrimary: name === 'José',
    createdAt: now.instant,
  };
  await insertProfile(connection, profile);
  await insertAllergy(connection, {
    id: createId(),
    profileId: profile.id,
    name: allergy,
    normalized: allergy.toLowerCase(),
  });
  return profile;
}

async function addLabel({ connection, now }: DoseContext) {
  await upsertLabel(connection, LABEL);
  await upsertLinkedBarcode(connection, '00036000291452', toProduct(LABEL));
  await upsertRecallCheck(connection, {
    labelRecordId: LABEL.id,
    recalls: [createRecall()],
    dataDate: '2027-06-02',
    checkedAt: now.instant,
    failure: 'offline',
  });
}

async function addChat({ connection, createId, now }: DoseContext, profileId: string) {
  const label = { source: LABEL.source, id: LABEL.id, productName: LABEL.productName };
  const message = { profileId, label, createdAt: now.instant };
  await connection.insert(chatMessages).values([
    { ...message, id: createId(), role: 'user', text: 'What are the directions?' },
    {
      ...message,
      id: createId(),
      role: 'assistant',
      text: 'One tablet daily',
      sourceRef: 'openFDA',
      answer: {
        kind: 'label',
        introduction: 'The label says:',
        quotes: [{ heading: 'Directions', blocks: LABEL.sections[0].blocks }],
        action: { label: 'Open Cabinet', screen: 'cabinet' },
        phoneNumbers: [{ label: 'Poison Help', number: '1-800-222-1222' }],
        needsLabel: false,
      },
    },
  ]);
}

/** Sets the event fields that only a snooze or a zone change sets. */
async function addSnoozeAndZoneChange({ connection, now }: DoseContext, profileId: string) {
  const events = await selectEventsBetween(connection, { profileId, from: TODAY, to: TODAY });
  await updateEvents(connection, [events.filter(({ state }) => state === 'pending')[0].id], {
    state: 'notYet',
    snoozeCount: 1,
    snoozedUntil: new Date(+now.instant + 10 * MINUTE_MS),
    responseKeys: ['notYet:1812366000'],
    zoneChangeEffect: 'closer',
  });
  await upsertZoneChangeNotice(connection, profileId, 'America/Chicago');
}

/**
 * Adds two people, a deleted item and `dayCount` days of doses, so that every column has a value
 * other than its default in some row. The clock must read 2027-06-07 07:00 in New York.
 */
export async function addSampleRecords(services: DoseServices, dayCount = 3) {
  const jose = await writeDoses(services, (context) => addProfile(context, 'José', 'Lactose'));
  const mum = await writeDoses(services, (context) => addProfile(context, 'Mum', 'Penicillin'));
  await writeDoses(services, addLabel);
  await writeDoses(services, (context) => addChat(context, jose.id));

  async function addItem(profileId: string, fields: Partial<ItemDetails>) {
    const details = { ...NEW_ITEM_DETAILS, doseText: '1 tablet', ...fields };
    const result = await saveItem(services, { profileId, details, pastDoseChoice: 'taken' });
    if (result.status !== 'saved') throw new Error(`saveItem returned ${result.status}`);
    return result.item;
  }

  const courseStart = addDays(TODAY, -dayCount);
  const course = await addItem(jose.id, {
    name: 'Allergy Relief',
    labelRecordId: LABEL.id,
    times: ['08:00', '20:00'],
    courseStart,
    courseEnd: addDays(TODAY, 1),
    notes: SAMPLE_NOTES,
    lot: 'A2291',
    expiryDate: '2028-01-31',
    supplyCount: 2,
  });
  const antacid = await addItem(jose.id, { name: 'Antacid', isAsNeeded: true, supplyCount: 30 });
  const deleted = await addItem(jose.id, { name: 'Old syrup', courseStart, courseEnd: TODAY });
  await addItem(mum.id, { name: 'Iron', intervalDays: 2, courseStart: TODAY, courseDoseCount: 3 });
  await addItem(mum.id, { name: 'Vitamin D', daysOfWeek: [3], remindersOn: false });

  await logAsNeededDose(services, antacid.id);
  await deleteItem(services, deleted.id);
  await writeDoses(services, async (context) => {
    await updateItem(context.connection, course.id, { lastDayDoseCount: 1 });
    await refreshEvents(context);
    await addSnoozeAndZoneChange(context, jose.id);
  });
  return { jose, mum };
}
