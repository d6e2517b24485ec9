import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { LabelBlocks } from '@/components/label/LabelBlocks';
import { SourceLine } from '@/components/label/SourceLine';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import type { AnswerDetails, ChatLabel, ChatMessage } from '@/domain/aura/chatMessage';
import { getStoredLabelHref } from '@/hooks/label/labelRoute';

import { ReplyBubble } from './ChatBubbles';
import { PhoneNumberRows } from './PhoneNumberRows';
import { getScreenHref } from './screenRoutes';

interface ReplyProps {
  reply: ChatMessage;
  onPickLabel(): void;
}

export function Reply({ reply, onPickLabel }: ReplyProps) {
  const { text, sourceRef, label, profileId } = reply;
  const { introduction, quotes = [], phoneNumbers = [], action, needsLabel } = reply.answer ?? {};
  const actionHref = action && getScreenHref(action.screen, profileId);

  return (
    <ReplyBubble isWide={quotes.length > 0 || phoneNumbers.length > 0}>
      {phoneNumbers.length > 0 && <PhoneNumberRows phoneNumbers={phoneNumbers} />}
      <Text selectable>{introduction ?? text}</Text>
      {label && sourceRef && <QuotedLabel label={label} quotes={quotes} sourceRef={sourceRef} />}
      {needsLabel && <Button label="Pick from Cabinet" size="small" onPress={onPickLabel} />}
      {actionHref && (
        <Button
          label={action.label}
          variant="outline"
          size="small"
          onPress={() => router.navigate(actionHref)}
        />
      )}
    </ReplyBubble>
  );
}

interface QuotedLabelProps {
  label: ChatLabel;
  quotes: AnswerDetails['quotes'];
  sourceRef: string;
}

function QuotedLabel({ label, quotes, sourceRef }: QuotedLabelProps) {
  // With one section, `sourceRef` already says where every quote comes from.
  const hasSeveralSections = quotes.some(({ heading }) => heading !== quotes[0].heading);
  return (
    <>
      {quotes.map(({ heading, blocks }, index) => (
        <View key={index} style={styles.quote}>
          {hasSeveralSections && <SourceLine source={label.source} heading={heading} />}
          <LabelBlocks blocks={blocks} />
        </View>
      ))}
      <Text variant="caption" isSecondary>
        {sourceRef}
      </Text>
      <TextLink
        label="Open the full label"
        icon="document-text-outline"
        onPress={() => router.push(getStoredLabelHref(label))}
      />
    </>
  );
}

const styles = StyleSheet.create({ quote: { gap: spacing.sm } });
