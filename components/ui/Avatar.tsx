import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';
import { Tile } from './Tile';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const colors = useColors();
  const [initial = ''] = name;
  return (
    <Tile size={size} backgroundColor={colors.headerSuccess} isRound>
      <Text
        allowFontScaling={false}
        variant="bodyStrong"
        color={colors.navy}
        style={{ fontSize: size * 0.48, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </Tile>
  );
}
