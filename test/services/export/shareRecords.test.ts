import { parse } from 'papaparse';

import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import type { Profile } from '@/domain/profile';
import { shareHistory, shareMedicineList } from '@/services/export/shareRecords';
import { saveItem } from '@/services/items/saveItem';
import { createProfile } from '@/services/profiles/profiles';
import { addSampleRecords } from '@/test/support/backup/addSampleRecords';
import { createFakeFiles } from '@/test/support/backup/createFakeFiles';
import { createTestServices } from '@/test/support/createTestServices';

async function createExporter() {
  const services = await createTestServices({ files: createFakeFiles() });
  const profiles = await addSampleRecords(services, 2);

  async function getHtml(profile: Profile) {
    await shareMedicineList(services, profile);
    return services.files.sharePdf.mock.calls[0][0].html;
  }
  async function getPageText(profile: Profile) {
    return (await getHtml(profile)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  }
  async function getHistoryRows(profile: Profile) {
    await shareHistory(services, profile);
    const { text } = services.files.shareText.mock.calls[0][0];
    const { data } = parse<Record<string, string>>(text, { header: true });
    return data.map((row) => `${row.Date} ${row['Scheduled time']} ${row.Medicine} ${row.Status}`);
  }
  return { services, ...profiles, getHtml, getPageText, getHistoryRows };
}

describe('history', () => {
  test('it lists one person’s past doses in order, with those of deleted items', async () => {
    const { jose, getHistoryRows } = await createExporter();

    expect(await getHistoryRows(jose)).toEqual([
      '2027-06-05 08:00 Allergy Relief Taken',
      '2027-06-05 08:00 Old syrup Taken',
      '2027-06-05 20:00 Allergy Relief Taken',
      '2027-06-06 08:00 Allergy Relief Taken',
      '2027-06-06 08:00 Old syrup Taken',
      '2027-06-06 20:00 Allergy Relief Taken',
      '2027-06-07 As needed Antacid Taken',
    ]);
  });

  test('an overdue dose is missed even before its row is refreshed', async () => {
    const { services, mum, getHistoryRows } = await createExporter();
    services.clock.setNow('2027-06-07T11:00:00-04:00');

    expect(await getHistoryRows(mum)).toEqual(['2027-06-07 08:00 Iron Missed']);
  });
});

describe('medicine list', () => {
  test('it gives the allergies', async () => {
    const { jose, getPageText } = await createExporter();

    expect(await getPageText(jose)).toContain('Allergies Lactose');
  });

  test('it gives an item’s label, dose, schedule and course', async () => {
    const { jose, getPageText } = await createExporter();

    expect(await getPageText(jose)).toContain(
      'Allergy Relief Label: Loratadine 1 tablet Every day at 8:00 AM and 8:00 PM Jun 5, 2027 to Jun 8, 2027 4 of 7 doses taken',
    );
  });

  test('it counts missed doses but not those still to come', async () => {
    const { services, jose, getPageText } = await createExporter();
    services.clock.setNow('2027-06-07T11:00:00-04:00');

    expect(await getPageText(jose)).toContain('Allergy Relief 2/2 2/2 0/1 4/5');
  });

  test('it marks the recent doses of a deleted item', async () => {
    const { jose, getPageText } = await createExporter();

    expect(await getPageText(jose)).toContain('Old syrup Removed from the list 1/1 1/1 2/2');
  });

  test('it holds nothing of another person', async () => {
    const { jose, getHtml } = await createExporter();

    expect(await getHtml(jose)).not.toMatch(/Mum|Penicillin|Iron/);
  });

  test('it never claims that a person has no allergies', async () => {
    const { services, getPageText } = await createExporter();

    const profile = await createProfile(services, { name: 'Sam' });

    expect(await getPageText(profile)).toContain('Allergies None recorded in the app');
  });

  test('markup in any field stays text', async () => {
    const { services, getHtml } = await createExporter();
    const markup = '</title><img src=x>';
    const profile = await createProfile(services, {
      name: markup,
      notes: markup,
      allergyNames: [markup],
    });
    const course = { courseStart: '2027-06-06', courseEnd: '2027-06-08' };
    const details = {
      ...NEW_ITEM_DETAILS,
      ...course,
      name: markup,
      doseText: markup,
      notes: markup,
    };
    await saveItem(services, { profileId: profile.id, details, pastDoseChoice: 'taken' });

    const html = await getHtml(profile);

    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;/title&#62;&#60;img src=x&#62;');
  });
});
