import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface TileProps {
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function Tile({ tone, size = 44, isRound, children }: TileProps & { children: ReactNode }) {
  const { tint } = useColors().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.pill : radius.md,
        backgroundColor: tint,
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, size = 44, ...props }: TileProps & { icon: IconName }) {
  const { text } = useColors().tones[props.tone];
  return (
    <Tile size={size} {...props}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </Tile>
  );
}
