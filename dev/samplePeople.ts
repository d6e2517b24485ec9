import type { ItemDetails } from '@/domain/items/item';
import { addDays, type LocalDate } from '@/domain/wallClock';

export interface SampleItem extends Partial<ItemDetails> {
  /** A product in the server's sample records. */
  barcode?: string;
  /** Logged doses of an as-needed item. */
  takenHoursAgo?: number[];
}

interface SamplePerson {
  name: string;
  notes?: string;
  allergyNames: string[];
  items: SampleItem[];
}

function createMargaret(today: LocalDate): SamplePerson {
  return {
    name: 'Margaret',
    notes: 'Prefers tablets to capsules.',
    allergyNames: ['Lactose', 'Sulfa'],
    items: [
      {
        name: 'Metformin',
        doseText: '1 tablet with food',
        times: ['08:00', '18:30'],
        barcode: '399060601600',
        supplyCount: 46,
      },
      {
        name: 'Lisinopril',
        doseText: '1 tablet (10 mg)',
        barcode: '399060602904',
        supplyCount: 5,
      },
      { name: 'Atorvastatin', doseText: '1 tablet', times: ['21:00'], barcode: '399005502900' },
      {
        name: 'Vitamin D3',
        doseText: '1 softgel',
        times: ['12:30'],
        daysOfWeek: [1, 3, 5],
        barcode: '099007701126',
      },
      {
        name: 'Amoxicillin',
        doseText: '1 capsule (500 mg)',
        times: ['08:00', '14:00', '20:00'],
        courseStart: addDays(today, -3),
        courseEnd: addDays(today, 3),
        notes: 'For the tooth infection. Finish the whole course.',
        barcode: '399005501309',
      },
      {
        name: 'Sample Antacid',
        doseText: '2 tablets',
        isAsNeeded: true,
        lot: 'A2291',
        expiryDate: addDays(today, 200),
        barcode: '099001102967',
        takenHoursAgo: [19, 115, 260],
      },
    ],
  };
}

function createWalter(today: LocalDate): SamplePerson {
  return {
    name: 'Walter',
    allergyNames: ['Penicillin', 'Fish'],
    items: [
      {
        name: 'Low Dose Aspirin',
        doseText: '1 tablet',
        times: ['09:00'],
        barcode: '099002203120',
      },
      {
        name: 'Fish Oil',
        doseText: '2 softgels',
        times: ['09:00'],
        remindersOn: false,
        barcode: '099007702901',
      },
      {
        name: 'Iron',
        doseText: '1 tablet',
        times: ['13:00'],
        intervalDays: 2,
        courseStart: addDays(today, -42),
      },
      {
        name: 'Eye drops',
        doseText: '1 drop in each eye',
        times: ['09:00', '21:00'],
        courseStart: addDays(today, -4),
        courseDoseCount: 20,
      },
      {
        name: 'Acetaminophen',
        doseText: '2 caplets',
        isAsNeeded: true,
        barcode: '099001104107',
        takenHoursAgo: [5, 52],
      },
      {
        name: 'Cold and Flu Relief',
        doseText: '2 caplets',
        isAsNeeded: true,
        barcode: '099003303164',
      },
    ],
  };
}

function createNina(today: LocalDate): SamplePerson {
  return {
    name: 'Nina',
    allergyNames: ['Soy'],
    items: [
      { name: 'Magnesium', doseText: '1 capsule', times: ['22:00'], barcode: '099007703601' },
      {
        name: 'Omeprazole',
        doseText: '1 capsule before breakfast',
        times: ['07:00'],
        courseStart: addDays(today, -24),
        courseEnd: addDays(today, -11),
        barcode: '399003304148',
      },
    ],
  };
}

export function listSamplePeople(today: LocalDate): SamplePerson[] {
  return [createMargaret(today), createWalter(today), createNina(today)];
}
