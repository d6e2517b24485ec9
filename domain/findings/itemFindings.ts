import { type AllergyFinding, checkAllergies } from '@/domain/allergies/checkAllergies';
import type { Item } from '@/domain/items/item';
import type { LabelSummary } from '@/domain/label';
import type { LocalDate } from '@/domain/wallClock';

import {
  createUncheckedFinding,
  getRecallFinding,
  type RecallCheck,
  type RecallFinding,
} from './recallFinding';
import { findRepeatedIngredients, type RepeatedIngredients } from './repeatedIngredients';

export interface CabinetRecords {
  items: Item[];
  allergyNames: string[];
  labels: Map<string, LabelSummary>;
  recallChecks: Map<string, RecallCheck>;
}

export interface ItemFindings {
  item: Item;
  label: LabelSummary | null;
  allergy: AllergyFinding;
  recall: RecallFinding;
  repeatedIngredients: RepeatedIngredients[];
  isExpired: boolean;
}

export function isPastExpiry(expiryDate: LocalDate | null | undefined, today: LocalDate): boolean {
  return !!expiryDate && expiryDate < today;
}

/** Findings are derived, not stored, so that an edited allergy changes all of them at once. */
export function getCabinetFindings(records: CabinetRecords, today: LocalDate): ItemFindings[] {
  const { items, allergyNames, labels, recallChecks } = records;
  const products = items.map(({ name, labelRecordId }) => ({
    name,
    label: labels.get(labelRecordId ?? '') ?? null,
  }));
  const repeats = findRepeatedIngredients(products);
  return items.map((item, index) => {
    const { label } = products[index];
    return {
      item,
      label,
      allergy: checkAllergies(allergyNames, { label, itemName: item.name }),
      recall: label
        ? getRecallFinding(recallChecks.get(label.id), item.lot)
        : createUncheckedFinding('noLabel'),
      repeatedIngredients: repeats[index],
      isExpired: isPastExpiry(item.expiryDate, today),
    };
  });
}

/** Compares `label` with the Cabinet, apart from its own item or, without one, items with that label. */
export function findRepeatsInCabinet(
  label: LabelSummary,
  itemId: string | undefined,
  cabinet: ItemFindings[],
): RepeatedIngredients[] {
  const otherItems = cabinet
    .filter(({ item }) => (itemId ? item.id !== itemId : item.labelRecordId !== label.id))
    .map((findings) => ({ name: findings.item.name, label: findings.label }));
  return findRepeatedIngredients([{ name: label.productName, label }, ...otherItems])[0];
}

function countConcerns({ allergy, recall, isExpired }: ItemFindings): number {
  return [allergy.status === 'match', recall.status === 'found', isExpired].filter(Boolean).length;
}

function countUncheckedFindings({ allergy, recall }: ItemFindings): number {
  return [allergy.status === 'notChecked', recall.failure !== null].filter(Boolean).length;
}

export interface FindingsSummary {
  concernCount: number;
  uncheckedCount: number;
}

/** Items that share ingredients count as one concern, not one each. */
export function summarizeFindings(findings: ItemFindings[]): FindingsSummary {
  const sumOver = (count: (itemFindings: ItemFindings) => number) =>
    findings.reduce((sum, itemFindings) => sum + count(itemFindings), 0);
  const repeatedNames = new Set(
    findings.flatMap(({ repeatedIngredients }) =>
      repeatedIngredients.map(({ ingredients }) => ingredients.join()),
    ),
  );
  return {
    concernCount: sumOver(countConcerns) + repeatedNames.size,
    uncheckedCount: sumOver(countUncheckedFindings),
  };
}

function getUrgencyRank(findings: ItemFindings): number {
  if (countConcerns(findings) > 0) return 0;
  if (findings.repeatedIngredients.length > 0) return 1;
  return countUncheckedFindings(findings) > 0 ? 2 : 3;
}

/** Items with a concern come first, then those with a check that could not be done. */
export function sortByUrgency(findings: ItemFindings[]): ItemFindings[] {
  return [...findings].sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
}
