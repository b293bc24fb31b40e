import { MAX_SUNLIGHT, type PlantState } from '@sunbula/core';
import { interpolate } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { mixColors } from '@/lib/theme';

/** A drop's path: root tip, root crown, leaf base, leaf tip. Offsets are from the stem. */
const PATH_POSITIONS = [0, 1 / 3, 2 / 3, 1];
const PATH_OFFSETS = [44, 0, 0, 66];
const PATH_HEIGHTS = [226, 164, 84, 44];
const STEM_X = 110;

export function PlantScene({ state: { sunlight, dropPositions, arrivedCount } }: { state: PlantState }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 240" preserveAspectRatio="xMidYMid meet">
      <Rect
        x={-200}
        y={-100}
        width={620}
        height={264}
        fill={mixColors('#5C7299', '#D9F0FF', sunlight / MAX_SUNLIGHT)}
      />
      {sunlight > 0 && (
        <Circle
          cx={STEM_X}
          cy={26}
          r={8 + sunlight * 4}
          fill="#FFC928"
          stroke="#FFE082"
          strokeWidth={sunlight * 4}
          strokeDasharray="3 4"
        />
      )}
      <Rect x={-200} y={164} width={620} height={200} fill="#7B5135" />
      <Path
        d="M110 164L66 226M110 164L154 226M110 164V232M90 192L64 196M130 192L156 196M110 204L98 220M110 204L122 220"
        stroke="#F0DDBA"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M110 84Q100 36 44 44Q58 98 110 84ZM110 84Q120 36 176 44Q162 98 110 84Z"
        fill="#4CAF50"
        stroke="#1B5E20"
        strokeWidth={2}
      />
      <Path d="M52 49L110 84L168 49" fill="none" stroke="#C8E6C9" strokeWidth={3} />
      <Path d="M110 164V86" stroke="#388E3C" strokeWidth={14} strokeLinecap="round" />
      {dropPositions.map((position, index) => {
        const dropNumber = arrivedCount + index;
        const offset = interpolate(position, PATH_POSITIONS, PATH_OFFSETS) * (dropNumber % 2 === 0 ? 1 : -1);
        return (
          <Circle
            key={dropNumber}
            cx={STEM_X + offset}
            cy={interpolate(position, PATH_POSITIONS, PATH_HEIGHTS)}
            r={7}
            fill="#1E88E5"
            stroke="#FFFFFF"
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}
