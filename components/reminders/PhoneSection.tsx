import { Platform } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { useIsCompact } from '@/hooks/useTheme';

import type { SectionProps } from './sectionProps';

export function PhoneSection({ status, actions }: SectionProps) {
  const hasIcons = !useIsCompact();
  return (
    <>
      <GroupCaption title="On this phone" />
      <RowGroup>
        <SwitchRow
          title="Lock screen"
          subtitle="Shows the next dose to anyone who sees your phone."
          icon={hasIcons ? 'lock-closed-outline' : undefined}
          value={status.isLockScreenOn}
          onChange={actions.switchLockScreen.run}
        />
        {status.hasExactAlarmSetting && (
          <ListRow
            title="Exact alarms"
            subtitle="Allow “Alarms & reminders”, or Android can delay a reminder by an hour."
            icon={hasIcons ? 'alarm-outline' : undefined}
            trailing={<Icon name="open-outline" size={20} />}
            onPress={actions.openAlarmSettings.run}
          />
        )}
        <ListRow
          title="Send a test reminder"
          icon={hasIcons ? 'notifications-outline' : undefined}
          onPress={actions.sendTest.run}
        />
      </RowGroup>
      {Platform.OS === 'ios' && status.isLockScreenOn && (
        <Notice
          tone="info"
          title="Add the widget"
          message="Touch and hold your Lock Screen, tap Customize, then tap the widget area and choose Doseleaf’s “Next dose”."
        />
      )}
    </>
  );
}
