import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, color }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.textSecondary} />;
}
