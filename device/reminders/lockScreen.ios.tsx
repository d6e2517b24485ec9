import { Text, VStack } from '@expo/ui/swift-ui';
import { containerBackground, font, lineLimit } from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import type { LockScreenEntry } from '@/domain/reminders/lockScreenTimeline';

import type { LockScreen } from './reminderDevices';

type NextDoseProps = Partial<Pick<LockScreenEntry, 'title' | 'body'>>;

// Runs in the widget extension, so it can use nothing from this module's scope.
// Without `containerBackground`, iOS 17 shows an error in place of the content.
function NextDose({ title, body }: NextDoseProps) {
  'widget';
  return (
    <VStack alignment="leading" modifiers={[containerBackground('clear', 'widget')]}>
      <Text modifiers={[font({ size: 16, weight: 'bold' }), lineLimit(2)]}>
        {title ?? 'Doseleaf'}
      </Text>
      <Text modifiers={[font({ size: 14 }), lineLimit(2)]}>
        {body ?? 'Open the app to see your doses'}
      </Text>
    </VStack>
  );
}

const widget = createWidget('NextDose', NextDose);

export const lockScreen: LockScreen = {
  async setTimeline(entries) {
    if (entries.length === 0) return widget.updateSnapshot({});
    widget.updateTimeline(
      entries.map(({ startsAt, title, body }) => ({ date: startsAt, props: { title, body } })),
    );
  },
};
