import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { pageColumn, radius, spacing } from '@/constants/layout';
import { ACTION_TITLES, CATEGORY_ACTIONS } from '@/domain/reminders/notification';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { NotificationsStandIn, type StoredNotification } from './notificationsStandIn';

const POLL_INTERVAL_MS = 250;

interface BannerProps {
  notification: StoredNotification;
  standIn: NotificationsStandIn;
}

function Banner({ notification, standIn }: BannerProps) {
  const styles = useStyles();
  const { identifier, title, body, category } = notification;
  return (
    <View role="group" aria-label={`Notification: ${title}`} style={styles.banner}>
      <View style={styles.row}>
        <Touchable style={styles.fill} onPress={() => standIn.respond(notification, 'open')}>
          <Text variant="caption" isSecondary>
            Doseleaf notification
          </Text>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="small">{body}</Text>
        </Touchable>
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss notification"
          onPress={() => standIn.dismiss(identifier)}
        />
      </View>
      {category && (
        <View style={styles.row}>
          {CATEGORY_ACTIONS[category].map((action) => (
            <Button
              key={action}
              label={ACTION_TITLES[action]}
              variant="subtle"
              size="small"
              style={styles.fill}
              onPress={() => standIn.respond(notification, action)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Draws the stand-in's delivered notifications as a phone would, newest first. */
export function NotificationOverlay() {
  const styles = useStyles();
  const { notifications } = useServices();
  const standIn = notifications instanceof NotificationsStandIn ? notifications : null;
  const [presented, setPresented] = useState<StoredNotification[]>([]);

  useEffect(() => {
    if (!standIn) return;
    const timer = setInterval(() => setPresented(standIn.getPresented()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [standIn]);

  if (!standIn || presented.length === 0) return null;
  return (
    <ScrollView style={styles.overlay} contentContainerStyle={styles.list}>
      {[...presented].reverse().map((notification) => (
        <Banner key={notification.identifier} notification={notification} standIn={standIn} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '60%' },
  list: { ...pageColumn, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
  banner: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.header,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.backdrop}`,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
}));
