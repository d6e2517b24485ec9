import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, pageColumn, pageContent, spacing } from '@/constants/layout';
import { goBack } from '@/hooks/goBack';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PageProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls itself; give that list `pageContent`. */
  hasOwnScrolling?: boolean;
}

interface PageFrameProps extends PageProps {
  header: ReactNode;
  bottomInset: number;
}

export function PageFrame({
  header,
  children,
  footer,
  hasOwnScrolling,
  bottomInset,
}: PageFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.page, !!footer && styles.pageWithFooter, { paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {header}
        {hasOwnScrolling ? (
          <View style={styles.page}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
            {children}
          </ScrollView>
        )}
        {!!footer && (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends PageProps {
  title: string;
}

/** A pushed screen, under a plain navy bar. */
export function Screen({ title, ...pageProps }: ScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Back"
        color={colors.onHeader}
        onPress={goBack}
      />
      <Text
        role="heading"
        variant="bodyStrong"
        color={colors.onHeader}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
  return <PageFrame header={header} bottomInset={insets.bottom} {...pageProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  pageWithFooter: { backgroundColor: colors.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header,
  },
  // The margin balances the back button, so that the title is centered.
  title: { flex: 1, marginRight: MIN_TARGET_SIZE },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    ...pageColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
}));
