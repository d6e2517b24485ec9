export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, header: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Centers content and caps its width on tablets. */
export const pageColumn = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;

/** Two parts at opposite ends of a row. The second wraps when both do not fit. */
export const spreadRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: spacing.sm,
} as const;

/** The `contentContainerStyle` of a page's scroll view or list. */
export const pageContent = {
  ...pageColumn,
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.page,
  paddingTop: spacing.lg,
  paddingBottom: spacing.xl,
} as const;
