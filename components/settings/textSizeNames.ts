import type { TextSize } from '@/constants/typography';

export const TEXT_SIZE_NAMES: Record<TextSize, string> = {
  standard: 'Standard',
  large: 'Large',
  extraLarge: 'Extra large',
};
