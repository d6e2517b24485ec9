import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { LabelRecord, LabelSection } from '@/domain/label';
import { getSections } from '@/domain/labels/labelOutline';

import { QuotedSection } from './QuotedSection';

/** The rest of the label. A section is rendered only while it is open. */
export function OtherSections({ label }: { label: LabelRecord }) {
  const sections = getSections(label, 'other');
  if (sections.length === 0) return null;
  return (
    <>
      <SectionHeading title="More from the label" />
      <RowGroup>
        {sections.map((section, index) => (
          <SectionRow key={index} label={label} section={section} />
        ))}
      </RowGroup>
    </>
  );
}

function SectionRow({ label, section }: { label: LabelRecord; section: LabelSection }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isOpen && styles.openSection}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
        <Text variant={isOpen ? 'bodyStrong' : 'body'}>{section.heading}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isOpen && <QuotedSection label={label} section={section} />}
    </View>
  );
}

const styles = StyleSheet.create({
  openSection: { paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
});
