import { View } from 'react-native';

import { radius } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const colors = useColors();
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.headerSuccess,
      }}
    >
      <Text
        allowFontScaling={false}
        variant="bodyStrong"
        color={colors.navy}
        style={{ fontSize: size * 0.48, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
