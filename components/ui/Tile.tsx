import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/layout';

interface TileProps {
  size: number;
  backgroundColor: string;
  isRound?: boolean;
  children: ReactNode;
}

/** A decorative square or disc that centers its content. */
export function Tile({ size, backgroundColor, isRound, children }: TileProps) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.pill : radius.md,
        backgroundColor,
      }}
    >
      {children}
    </View>
  );
}
