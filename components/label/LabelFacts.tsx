import { memo } from 'react';

import type { LabelRecord } from '@/domain/label';
import { getSections } from '@/domain/labels/labelOutline';

import { BoxedWarningCard } from './BoxedWarningCard';
import { IngredientsCard } from './IngredientsCard';
import { OtherSections } from './OtherSections';
import { TopicCard } from './TopicCard';

const PRESCRIBER_NOTE =
  'These directions are written for prescribers. Follow the ones from your doctor or pharmacy.';

/** Everything that the label itself says. */
export const LabelFacts = memo(function LabelFacts({ label }: { label: LabelRecord }) {
  const claims = getSections(label, 'makerClaim');
  return (
    <>
      {getSections(label, 'boxedWarning').map((section, index) => (
        <BoxedWarningCard key={index} label={label} section={section} />
      ))}
      <TopicCard
        title="What it is for"
        label={label}
        sections={getSections(label, 'purpose')}
        absenceMessage="The label has no purpose section."
      />
      <TopicCard
        title="Directions"
        label={label}
        sections={getSections(label, 'directions')}
        note={label.isPrescription ? PRESCRIBER_NOTE : undefined}
        absenceMessage="The label has no directions."
      />
      <TopicCard
        title="Warnings"
        label={label}
        sections={getSections(label, 'warnings')}
        absenceMessage="The label has no warnings section. Ask a pharmacist about any risks."
      />
      <IngredientsCard label={label} />
      {claims.length > 0 && (
        <TopicCard
          title="Maker’s claims"
          label={label}
          sections={claims}
          note="These are the maker’s own words. The FDA and NIH have not checked them."
        />
      )}
      <OtherSections label={label} />
    </>
  );
});
