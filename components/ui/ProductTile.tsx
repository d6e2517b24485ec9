import Svg, { G, Path, Rect } from 'react-native-svg';

import type { ProductKind } from '@/domain/label';
import { useColors } from '@/hooks/useTheme';

import { IconTile } from './IconTile';
import { Tile } from './Tile';

/** A leaf for a supplement; a capsule for a drug, or for an item with no label. */
export function ProductTile({ kind, size = 44 }: { kind?: ProductKind | null; size?: number }) {
  const { text, tint } = useColors().tones.info;
  if (kind === 'supplement') return <IconTile icon="leaf" tone="success" size={size} />;
  return (
    <Tile size={size} backgroundColor={tint}>
      <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 24 24">
        <G transform="rotate(45 12 12)">
          <Rect x={7.5} y={1} width={9} height={22} rx={4.5} fill={text} />
          <Path d="M9.2 11.4V5.5a2.8 2.8 0 0 1 5.6 0v5.9z" fill={tint} />
        </G>
      </Svg>
    </Tile>
  );
}
