import type { BadgeProps } from '@/components/ui/Badge';
import { abbreviateList } from '@/domain/abbreviateList';
import type { AllergyFinding, AllergyMatch } from '@/domain/allergies/checkAllergies';
import type { RecallFinding } from '@/domain/findings/recallFinding';
import type { RepeatedIngredients } from '@/domain/findings/repeatedIngredients';
import type { Formatter } from '@/domain/formatter';

export const PHARMACIST_NOTE = 'This compares names only. Check with your pharmacist.';

const MAX_REPEAT_NAME_COUNT = 4;
const NOT_CHECKED_BADGE: BadgeProps = { label: 'Not checked', tone: 'warning' };

export const UNCHECKED_ALLERGY_REASONS = {
  noLabel: 'No official label is linked, so only the name was compared.',
  noIngredientData: 'The official record has no full ingredient list. Read the package.',
};

const RECALL_FAILURE_REASONS: Record<NonNullable<RecallFinding['failure']>, string> = {
  offline: 'Needs a connection.',
  busy: 'Doseleaf is busy. Try again in a minute.',
  providerUnavailable: 'FDA’s recall service didn’t answer.',
  labelUnavailable: 'The official label could not be loaded.',
  incompleteData: 'FDA’s recall list could not be read in full.',
  notStored: 'The result could not be saved on this phone.',
  noIdentifiers: 'The label has no code or maker to look for.',
  noLabel: 'No official label is linked.',
  neverChecked: 'This label has not been checked yet.',
};

/** From the strongest basis to the weakest. A match in the name is worded like a listed one. */
const MATCH_WORDING = [
  { bases: ['listed', 'name'], title: 'Matches your recorded allergy:', badge: 'Allergy match' },
  { bases: ['similar'], title: 'Similar to your recorded allergy:', badge: 'Similar name' },
  { bases: ['mayContain'], title: 'May contain your recorded allergy:', badge: 'May contain' },
  {
    bases: ['sharedFacility'],
    title: 'Made in a facility that also handles',
    badge: 'Shared facility',
  },
];

function listUnique(texts: string[]): string[] {
  return [...new Set(texts)];
}

function groupByWording(matches: AllergyMatch[]) {
  return MATCH_WORDING.map((wording) => ({
    ...wording,
    matches: matches.filter(({ basis }) => wording.bases.includes(basis)),
  })).filter((group) => group.matches.length > 0);
}

function listIngredients(matches: AllergyMatch[]): string {
  return listUnique(matches.map(({ ingredient }) => ingredient)).join(', ');
}

function listQuotes(matches: AllergyMatch[]): string[] {
  return listUnique(
    matches.flatMap(({ basis, quote }) =>
      quote === null ? [] : `${basis === 'name' ? 'In the name' : 'The label says'}: “${quote}”`,
    ),
  );
}

/** Returns one heading for each kind of match, with the label text behind it. */
export function describeMatches(matches: AllergyMatch[]): { title: string; quotes: string[] }[] {
  return groupByWording(matches).map((group) => ({
    title: `${group.title} ${listIngredients(group.matches)}`,
    quotes: listQuotes(group.matches),
  }));
}

export function describeMatchEvidence(matches: AllergyMatch[]): string {
  const ingredients = listIngredients(matches.filter(({ quote }) => quote === null));
  const lines = [ingredients && `The label lists ${ingredients}.`, ...listQuotes(matches)];
  return lines.filter(Boolean).join('\n');
}

export function listAllergyNames(matches: AllergyMatch[]): string {
  return listUnique(matches.map(({ allergyName }) => allergyName)).join(', ');
}

/** Words the strongest basis among `matches`. */
export function getMatchBadge(matches: AllergyMatch[]): BadgeProps {
  const [{ badge, matches: strongestMatches }] = groupByWording(matches);
  const label = `${badge}: ${listAllergyNames(strongestMatches)}`;
  return { label, tone: 'danger', icon: 'alert-circle' };
}

export function getAllergyBadge(finding: AllergyFinding): BadgeProps {
  if (finding.status === 'match') return getMatchBadge(finding.matches);
  if (finding.status === 'notChecked') return NOT_CHECKED_BADGE;
  return { label: finding.status === 'noMatch' ? 'No name match' : 'No allergies recorded' };
}

export function getRecallBadge({ status, current }: RecallFinding): BadgeProps {
  if (status === 'notChecked') return NOT_CHECKED_BADGE;
  if (status === 'noneFound') return { label: 'None found' };
  const isLotNamed = current.some(({ lotStatus }) => lotStatus === 'named');
  return {
    label: isLotNamed ? 'Found · names your lot' : 'Found',
    tone: 'danger',
    icon: 'alert-circle',
  };
}

/** The reason that a check failed, or the age of its data. */
export function describeRecallStatus(finding: RecallFinding, formatter: Formatter): string {
  const { status, failure, checkedAt, dataDate } = finding;
  const checkDate = checkedAt && formatter.formatInstantDate(checkedAt, 'withYear');
  if (!failure) {
    return dataDate
      ? `FDA data as of ${formatter.formatDate(dataDate, 'withYear')}`
      : `Checked with FDA on ${checkDate}`;
  }
  const reason = RECALL_FAILURE_REASONS[failure];
  return status === 'found' ? `Last checked ${checkDate}. ${reason}` : reason;
}

/** One line for each kind of recall among those that count. */
export function listRecallSummaries({ current }: RecallFinding): string[] {
  return listUnique(
    current.map(({ recall }) => {
      const kind = recall.classification ? `${recall.classification} recall` : 'Recall';
      const caveat = recall.matchedBy === 'nameAndFirm' ? ' May be this product.' : '';
      return `${kind} (${recall.recallingFirm}).${caveat}`;
    }),
  );
}

export function describeRepeat({ ingredients, otherNames }: RepeatedIngredients): string {
  const subject = abbreviateList(ingredients, MAX_REPEAT_NAME_COUNT);
  const others = otherNames.map((name) => `“${name}”`).join(', ');
  return `${subject} ${ingredients.length > 1 ? 'are' : 'is'} in this and in ${others}.`;
}
