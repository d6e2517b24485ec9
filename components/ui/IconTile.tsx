import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 44, isRound }: IconTileProps) {
  const { text, tint } = useColors().tones[tone];
  return (
    <Tile size={size} backgroundColor={tint} isRound={isRound}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </Tile>
  );
}
