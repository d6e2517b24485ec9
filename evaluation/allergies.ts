/**
 * Runs the phone's allergy match over every label of a corpus, as the server parses it.
 * Usage: npm run evaluate:allergies -- <corpus-directory> [--details]
 */
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { checkAllergies } from '@/domain/allergies/checkAllergies';
import type { LabelRecord, LabelSource } from '@/domain/label';

const PORT = 8290;
const SERVER_URL = `http://127.0.0.1:${PORT}`;
const ALLERGENS = [
  'lactose',
  'milk',
  'soy',
  'gelatin',
  'corn',
  'wheat',
  'gluten',
  'peanut',
  'egg',
  'fish',
  'shellfish',
  'sesame',
  'coconut',
  'aspirin',
  'latex',
];

type ProviderRecord = Record<string, unknown>;

const CORPUS_FILES = [
  {
    source: 'drugLabel',
    fileName: 'drug-labels.jsonl.gz',
    idField: 'set_id',
    listFields: ['active_ingredient', 'inactive_ingredient', 'spl_product_data_elements'],
    proseFields: ['description'],
  },
  {
    source: 'supplementLabel',
    fileName: 'dsld-labels.jsonl.gz',
    idField: 'id',
    listFields: ['ingredientRows', 'otheringredients'],
    proseFields: ['statements'],
  },
] satisfies ({ source: LabelSource } & ProviderRecord)[];

function readRecords(filePath: string): ProviderRecord[] {
  const lines = gunzipSync(readFileSync(filePath)).toString().split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}

/** Searches the raw record with a plain pattern, independently of the code under evaluation. */
function findContexts(record: ProviderRecord, fields: string[], allergen: string): string[] {
  const text = JSON.stringify(fields.map((field) => record[field])).replace(/\\[rn]/g, ' ');
  const matches = text.matchAll(new RegExp(`\\b${allergen}s?\\b`, 'gi'));
  return Array.from(matches, ({ index }) => text.slice(Math.max(0, index - 90), index + 50));
}

async function waitForServer(): Promise<void> {
  for (let attempt = 0; attempt < 120; attempt += 1) {
    if (await fetch(`${SERVER_URL}/health`).catch(() => null)) return;
    await sleep(500);
  }
  throw new Error(`No server answered at ${SERVER_URL} within 60 seconds`);
}

async function evaluateCorpus(recordsDirectory: string, showsDetails: boolean): Promise<void> {
  const counts: Record<string, number> = {};
  const recordOutcome = (outcome: string, detail: string, isAlwaysShown = false) => {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if (showsDetails || isAlwaysShown) console.log(`${outcome}\t${detail}`);
  };

  for (const { source, fileName, idField, listFields, proseFields } of CORPUS_FILES) {
    for (const record of readRecords(path.join(recordsDirectory, fileName))) {
      const response = await fetch(`${SERVER_URL}/v1/labels/${source}/${record[idField]}`);
      const label: LabelRecord = await response.json();
      for (const allergen of ALLERGENS) {
        const finding = checkAllergies([allergen], { label });
        const subject = `${allergen}\t${label.id}`;
        const [listContext] = findContexts(record, listFields, allergen);
        const proseContexts = findContexts(record, proseFields, allergen);
        if (finding.status === 'match') {
          const [{ basis, ingredient, quote }] = finding.matches;
          recordOutcome(`match (${basis})`, `${subject}\t${JSON.stringify(quote ?? ingredient)}`);
        } else if (listContext) {
          recordOutcome(
            'no match, word in an ingredient field',
            `${subject}\t${listContext}`,
            true,
          );
        } else if (proseContexts.length > 0) {
          recordOutcome('no match, word in prose', `${subject}\t${proseContexts.join(' | ')}`);
        }
      }
    }
  }
  console.table(counts);
}

async function main(): Promise<void> {
  const [corpusDirectory, option] = process.argv.slice(2);
  if (!corpusDirectory) throw new Error('Missing argument: corpus directory');
  const recordsDirectory = path.resolve(corpusDirectory, 'records');
  const server = spawn('tsx', ['scripts/runPython.ts', '-m', 'dev.main'], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(PORT),
      DATABASE_URL: 'sqlite://',
      RATE_LIMIT_PER_MINUTE: '1000000',
      PROVIDER_STUB_RECORDS_DIRECTORY: recordsDirectory,
    },
    stdio: 'ignore',
  });
  try {
    await waitForServer();
    await evaluateCorpus(recordsDirectory, option === '--details');
  } finally {
    server.kill();
  }
}

void main();
