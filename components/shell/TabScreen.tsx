import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { IconButton } from '@/components/ui/IconButton';
import { PageFrame, type PageProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { pageColumn, radius, spacing } from '@/constants/layout';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

interface TabScreenProps extends PageProps {
  title: string;
  subtitle?: string;
  /** Shown on the navy block, under the title. */
  headerContent?: ReactNode;
}

/** A tab, under the navy block with the profile switcher and the Settings gear. */
export function TabScreen({ title, subtitle, headerContent, ...pageProps }: TabScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();

  const header = (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.column}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={isCompact ? 'headline' : 'title'}
            color={colors.onHeader}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </Text>
          <ProfileSwitcher />
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            color={colors.onHeader}
            onPress={() => router.push('/settings')}
          />
        </View>
        {subtitle !== undefined && (
          <Text variant="small" color={colors.onHeaderMuted} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        )}
        {headerContent}
      </View>
    </View>
  );
  return <PageFrame header={header} bottomInset={0} {...pageProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  column: { ...pageColumn, paddingHorizontal: spacing.page },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -10 },
  title: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
}));
