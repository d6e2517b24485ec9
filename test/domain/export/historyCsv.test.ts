import { parse } from 'papaparse';

import { type DoseEvent, PENDING_EVENT_FIELDS } from '@/domain/doses/doseEvent';
import { createHistoryCsv } from '@/domain/export/historyCsv';

function createCsv(fields: Partial<DoseEvent> = {}) {
  const dose: DoseEvent = {
    ...PENDING_EVENT_FIELDS,
    id: 'dose-1',
    itemId: 'item-1',
    profileId: 'profile-1',
    date: '2027-06-07',
    time: '08:00',
    itemName: 'Metformin',
    doseText: '1 tablet',
    state: 'taken',
    actedAt: new Date('2027-06-07T08:05:30-04:00'),
    ...fields,
  };
  return createHistoryCsv('José', [dose], 'America/New_York');
}

function readRow(fields: Partial<DoseEvent>) {
  return parse<Record<string, string>>(createCsv(fields), { header: true }).data[0];
}

test('the file has a byte-order mark, headings and CRLF line ends', () => {
  expect(createCsv()).toBe(
    '\uFEFFPerson,Date,Scheduled time,Medicine,Dose,Status,Recorded at\r\n' +
      'José,2027-06-07,08:00,Metformin,1 tablet,Taken,2027-06-07 08:05',
  );
});

test('commas, quotes and line breaks stay in their cell', () => {
  const itemName = 'Crème, "extra"\nstrong';

  expect(readRow({ itemName }).Medicine).toBe(itemName);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\n+A2', '＝1+1', ' =1+1', '\n=1+1'])(
  'the formula %j stays text',
  (itemName) => {
    expect(readRow({ itemName }).Medicine).toBe(`'${itemName}`);
  },
);

test.each(['1/2', '1-2', '1-1-1'])('the dose %s cannot turn into a date', (doseText) => {
  expect(readRow({ doseText }).Dose).toBe(`'${doseText}`);
});

test.each(['1/2 tablet', '2', '1.5'])('the dose %s is not altered', (doseText) => {
  expect(readRow({ doseText }).Dose).toBe(doseText);
});

test('a dose taken after midnight shows the next date', () => {
  const actedAt = new Date('2027-06-08T00:20:00-04:00');

  expect(readRow({ time: '23:30', actedAt })['Recorded at']).toBe('2027-06-08 00:20');
});

test('the recorded time is right on the day that daylight saving starts', () => {
  const actedAt = new Date('2027-03-14T08:05:00-04:00');

  expect(readRow({ date: '2027-03-14', actedAt })['Recorded at']).toBe('2027-03-14 08:05');
});

test('a missed dose has no recorded time', () => {
  expect(readRow({ state: 'missed' })).toMatchObject({ Status: 'Missed', 'Recorded at': '' });
});
