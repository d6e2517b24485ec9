import type { BadgeProps } from '@/components/ui/Badge';
import type { AllergyFinding, AllergyMatch } from '@/domain/allergies/checkAllergies';
import type { RecallFinding } from '@/domain/findings/recallFinding';
import type { RepeatedIngredient } from '@/domain/findings/repeatedIngredients';
import type { Formatter } from '@/domain/formatter';

export const PHARMACIST_NOTE = 'This compares names only. Check with your pharmacist.';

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
  noIdentifiers: 'The label has no code or maker to look for.',
  noLabel: 'No official label is linked.',
  neverChecked: 'This label has not been checked yet.',
};

export function getMatchTitle({ basis, ingredient }: AllergyMatch): string {
  if (basis === 'mayContain') return `May contain your recorded allergy: ${ingredient}`;
  if (basis === 'sharedFacility') return `Made in a facility that also handles ${ingredient}`;
  return `Matches your recorded allergy: ${ingredient}`;
}

export function describeMatchEvidence({ basis, ingredient, quote }: AllergyMatch): string {
  if (quote === null) return `The label lists ${ingredient}.`;
  return `${basis === 'name' ? 'In the name' : 'The label says'}: “${quote}”`;
}

export function listAllergyNames(matches: AllergyMatch[]): string {
  return [...new Set(matches.map(({ allergyName }) => allergyName))].join(', ');
}

/** Words the strongest basis among `matches`. */
export function getMatchBadge(matches: AllergyMatch[]): BadgeProps {
  const hasBasis = (...bases: AllergyMatch['basis'][]) =>
    matches.some(({ basis }) => bases.includes(basis));
  let prefix = 'Shared facility';
  if (hasBasis('mayContain')) prefix = 'May contain';
  if (hasBasis('listed', 'name')) prefix = 'Allergy match';
  return { label: `${prefix}: ${listAllergyNames(matches)}`, tone: 'danger', icon: 'alert-circle' };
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

export function describeRepeat({ ingredient, otherNames }: RepeatedIngredient): string {
  return `${ingredient} is in this and in ${otherNames.map((name) => `“${name}”`).join(', ')}.`;
}
