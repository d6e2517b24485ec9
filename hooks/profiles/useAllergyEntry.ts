import { useState } from 'react';

import { allergyNameSchema, normalizeAllergyName } from '@/domain/allergies/allergy';
import { splitAllergyList } from '@/domain/allergies/allergyTerms';
import {
  getBrandIngredients,
  getFoodGroupNames,
  suggestSpelling,
} from '@/domain/allergies/entrySuggestions';
import { askConfirmation } from '@/stores/overlayStore';

export interface AllergyEntry {
  text: string;
  error?: string;
  changeText(text: string): void;
  /** Resolves with the names that were added, or null when the text is invalid. */
  submit(): Promise<string[] | null>;
}

async function askAboutSplitting(name: string): Promise<string[]> {
  const parts = splitAllergyList(name);
  const shouldSplit =
    parts.length > 1 &&
    (await askConfirmation({
      title: `Add these as ${parts.length} allergies?`,
      message: parts.join('\n'),
      confirmLabel: 'Add separately',
      cancelLabel: 'Keep as one',
    }));
  return shouldSplit ? parts : [name];
}

async function askAboutSpelling(name: string): Promise<string> {
  const spelling = suggestSpelling(name);
  if (!spelling) return name;
  const shouldCorrect = await askConfirmation({
    title: `Did you mean ${spelling}?`,
    message: 'Labels are compared by name, so the spelling matters.',
    confirmLabel: `Use ${spelling}`,
    cancelLabel: `Keep ${name}`,
  });
  return shouldCorrect ? spelling : name;
}

async function askAboutIngredients(name: string, ingredients: string[]): Promise<string[]> {
  const shouldAdd =
    ingredients.length > 0 &&
    (await askConfirmation({
      title: `Also add ${ingredients.join(', ')}?`,
      message: `${name} is a brand name. Other makers sell the same medicine under its ingredient’s name.`,
      confirmLabel: 'Add it too',
      cancelLabel: `Only ${name}`,
    }));
  return shouldAdd ? ingredients : [];
}

async function askAboutFoodGroup(name: string, foodNames: string[]): Promise<string[]> {
  const shouldAdd =
    foodNames.length > 0 &&
    (await askConfirmation({
      title: 'Also add these names?',
      message: `Instead of “${name}”, a label may say ${foodNames.join(', ')}.`,
      confirmLabel: 'Add them too',
      cancelLabel: `Only ${name}`,
    }));
  return shouldAdd ? foodNames : [];
}

/** The allergy field's state, and the questions that turn typed text into names that can match. */
export function useAllergyEntry(
  recordedNames: string[],
  addNames: (names: string[]) => unknown,
): AllergyEntry {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function submit(): Promise<string[] | null> {
    const parsed = allergyNameSchema.safeParse(text);
    const newNames: string[] = [];
    const isNew = (name: string) =>
      ![...recordedNames, ...newNames]
        .map(normalizeAllergyName)
        .includes(normalizeAllergyName(name));
    if (!parsed.success || !isNew(parsed.data)) {
      setError(parsed.error?.issues[0].message ?? `${parsed.data} is already on the list.`);
      return null;
    }

    for (const part of await askAboutSplitting(parsed.data)) {
      const name = await askAboutSpelling(part);
      if (isNew(name)) newNames.push(name);
      newNames.push(...(await askAboutIngredients(name, getBrandIngredients(name).filter(isNew))));
      newNames.push(...(await askAboutFoodGroup(name, getFoodGroupNames(name).filter(isNew))));
    }
    await addNames(newNames);
    setText('');
    return newNames;
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  return { text, error, changeText, submit };
}
