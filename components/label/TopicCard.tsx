import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { LabelRecord, LabelSection } from '@/domain/label';
import type { Highlighter } from '@/domain/labels/allergyHighlights';

import { QuotedSection } from './QuotedSection';

interface TopicCardProps {
  title: string;
  label: LabelRecord;
  sections: LabelSection[];
  /** Shown instead of the quotes when `sections` is empty. */
  absenceMessage?: string;
  /** Tells the reader how to take the quotes. */
  note?: string;
  isAlwaysComplete?: boolean;
  highlighter?: Highlighter;
  /** Shown above the quotes. */
  children?: ReactNode;
}

export function TopicCard(props: TopicCardProps) {
  const { title, sections, absenceMessage, note, children, ...sectionProps } = props;
  const remark = sections.length > 0 ? note : absenceMessage;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      {!!remark && (
        <Text variant="small" isSecondary>
          {remark}
        </Text>
      )}
      {sections.map((section, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {sections.length > 1 && (
            <Text role="heading" variant="smallStrong" isSecondary>
              {section.heading}
            </Text>
          )}
          <QuotedSection section={section} {...sectionProps} />
        </Fragment>
      ))}
    </Card>
  );
}
