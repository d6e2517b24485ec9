import type { ComponentProps } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/colors';
import { useIsCompact } from '@/hooks/useTheme';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone: Tone;
}

/** The icon has a tinted tile, unless the title needs that width. */
export function SettingsRow({ tone, ...props }: SettingsRowProps) {
  const isCompact = useIsCompact();
  const tile = <IconTile icon={props.icon} tone={tone} size={40} />;
  return <ListRow {...props} leading={isCompact ? undefined : tile} />;
}
