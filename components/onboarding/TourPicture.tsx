import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colorSchemes } from '@/constants/colors';

import type { TourCardContent } from './tourCards';

// The pictures sit on their own light disc, so they keep their colors in dark mode.
const { navy, surface, primary, headerWarning, headerSuccess, tones } = colorSchemes.light;

const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const PICTURES: Record<TourCardContent['picture'], ReactNode> = {
  scan: (
    <>
      <Circle cx={100} cy={100} r={100} fill={tones.success.tint} />
      <Rect x={70} y={33} width={60} height={24} rx={6} fill={navy} />
      <Rect x={60} y={55} width={80} height={113} rx={16} fill={headerWarning} />
      <Rect x={60} y={82} width={80} height={62} fill={surface} />
      <G {...strokeProps} stroke={navy}>
        <Path d="M72 95h44M72 106h29" strokeWidth={4.5} />
        <Path
          d="M73 118v17M81 118v17M87 118v17M97 118v17M104 118v17M113 118v17M119 118v17M127 118v17"
          strokeWidth={2.5}
        />
      </G>
      <Path
        {...strokeProps}
        d="M39 88V75q0-8 8-8h4M161 88V75q0-8-8-8h-4M39 136v13q0 8 8 8h4M161 136v13q0 8-8 8h-4"
        stroke={primary}
        strokeWidth={4.5}
      />
    </>
  ),
  allergies: (
    <>
      <Circle cx={100} cy={100} r={100} fill={tones.warning.tint} />
      <Rect
        x={48}
        y={38}
        width={96}
        height={124}
        rx={12}
        fill={surface}
        stroke={navy}
        strokeWidth={4}
      />
      <Rect x={57} y={88} width={78} height={22} rx={6} fill={tones.danger.tint} />
      <G {...strokeProps} strokeWidth={5}>
        <Path d="M65 59h38" stroke={navy} />
        <Path d="M65 77h60M65 122h40M65 140h30" stroke={tones.neutral.border} />
        <Path d="M65 99h46" stroke={tones.danger.text} />
      </G>
      <Circle cx={140} cy={132} r={25} fill={tones.danger.text} stroke={surface} strokeWidth={4} />
      <Path {...strokeProps} d="M140 120v14M140 144v.1" stroke={surface} strokeWidth={6} />
    </>
  ),
  reminders: (
    <>
      <Circle cx={100} cy={100} r={100} fill={tones.info.tint} />
      <Path
        {...strokeProps}
        d="M46 60q6-16 22-21M154 60q-6-16-22-21"
        stroke={headerWarning}
        strokeWidth={12}
      />
      <Path {...strokeProps} d="M68 146l-9 14M132 146l9 14" stroke={navy} strokeWidth={7} />
      <Circle cx={100} cy={102} r={52} fill={surface} stroke={navy} strokeWidth={7} />
      <Path {...strokeProps} d="M100 70v32l-22 13" stroke={primary} strokeWidth={7} />
      <G transform="rotate(45 146 136)">
        <Rect
          x={133}
          y={107}
          width={26}
          height={58}
          rx={13}
          fill={tones.info.text}
          stroke={surface}
          strokeWidth={4}
        />
        <Path d="M139 134v-14a7 7 0 0 1 14 0v14z" fill={surface} />
      </G>
    </>
  ),
  privacy: (
    <>
      <Circle cx={100} cy={100} r={100} fill={tones.accent.tint} />
      <Rect x={60} y={30} width={80} height={140} rx={16} fill={navy} />
      <Rect x={66} y={36} width={68} height={128} rx={11} fill={surface} />
      <Path {...strokeProps} d="M91 45h18" stroke={navy} strokeWidth={5} />
      <Path {...strokeProps} d="M88 94V84a12 12 0 0 1 24 0v10" stroke={navy} strokeWidth={5} />
      <Rect x={79} y={92} width={42} height={34} rx={8} fill={primary} />
      <Path {...strokeProps} d="M100 105v9" stroke={surface} strokeWidth={6} />
      <Path {...strokeProps} d="M82 143h36" stroke={headerSuccess} strokeWidth={5} />
    </>
  ),
};

export function TourPicture({
  picture,
  size,
}: {
  picture: TourCardContent['picture'];
  size: number;
}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {PICTURES[picture]}
    </Svg>
  );
}
