import type { PlantState } from '@sunbula/core';
import { memo } from 'react';
import { interpolate } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { mixColors } from '@/lib/theme';

/** A drop's path: root tip, root crown, leaf base, leaf tip. Offsets are from the stem. */
const PATH_POSITIONS = [0, 1 / 3, 2 / 3, 1];
const PATH_OFFSETS = [40, 0, 0, 58];
const PATH_HEIGHTS = [224, 168, 96, 60];
const DROP_PATH = 'M0-11C4-5 7-2 7 2A7 7 0 0 1-7 2C-7-2-4-5 0-11Z';
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];
/** The can pours until the newest drop passes this position. */
const POURING_END_POSITION = 0.15;
/** By sunlight level, from night to noon. */
const SKY_COLORS = ['#2F4670', '#A5CFEE', '#BDE4FA', '#DDF4FF'];
const WATER_COLOR = '#1E88E5';

const Landscape = memo(function Landscape({ sunlight }: { sunlight: number }) {
  return (
    <G>
      <Rect x={-400} width={800} height={170} fill={SKY_COLORS[sunlight]} />
      <G transform="translate(84 34)">
        {sunlight > 0 ? (
          <G transform={`scale(${0.4 + sunlight * 0.2})`}>
            <Circle r={26} fill="none" stroke="#FFC928" strokeWidth={9} strokeDasharray="3.6 10" />
            <Circle r={18} fill="#FFC928" />
          </G>
        ) : (
          <Path d="M4-16A16 16 0 1 0 16 6A14 14 0 0 1 4-16Z" fill="#FFF4C2" />
        )}
      </G>
      <Path d="M-400 170V150Q-280 110-170 150T60 152T400 140V170Z" fill="#7CBF6A" opacity={0.55} />
      <Rect x={-400} y={166} width={800} height={74} fill="#7B5135" />
      <Path d="M-400 166H400" stroke="#5DA548" strokeWidth={6} />
      <Path
        d="M-400 186H400M-380 208H400M-392 230H400"
        stroke="#5F3D26"
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="3 41"
      />
    </G>
  );
});

/** `bloomRatio` runs from 0, a bud, to 1, an open flower. */
const Plant = memo(function Plant({ bloomRatio }: { bloomRatio: number }) {
  return (
    <G strokeLinecap="round">
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`} fill="none">
          <Path d="M0 168Q24 192 40 224M0 168V230" stroke="#F0DDBA" strokeWidth={5} />
          <Path
            d="M18 189Q34 188 48 198M29 205Q24 214 25 226M0 200Q10 206 12 218"
            stroke="#F0DDBA"
            strokeWidth={2.5}
          />
          <Path
            d="M0 96Q10 50 62 56Q52 108 0 96Z"
            fill={mixColors('#A9B85A', '#43A047', bloomRatio)}
            stroke="#1B5E20"
            strokeWidth={2}
          />
          <Path
            d="M0 96L54 61M18 84L22 70M18 84L33 88M33 74L37 63M33 74L46 77"
            stroke="#DCEDC8"
            strokeWidth={2}
          />
        </G>
      ))}
      <Path d="M0 96V36" stroke="#388E3C" strokeWidth={6} />
      <Path d="M0 164V98" stroke="#388E3C" strokeWidth={14} />
      <Path d="M0 166V98" stroke="#DCEDC8" strokeWidth={4} />
      <G transform={`translate(0 32) scale(${0.4 + bloomRatio * 0.6})`}>
        {PETAL_ANGLES.map((angle) => (
          <Ellipse key={angle} cy={-14} rx={9} ry={12} fill="#E53935" transform={`rotate(${angle})`} />
        ))}
        <Circle r={7} fill="#3E2723" stroke="#FFFFFF" strokeWidth={2} />
      </G>
    </G>
  );
});

function WateringCan({ isPouring }: { isPouring: boolean }) {
  return (
    <G fill="none" strokeLinecap="round">
      {isPouring && (
        <Path d="M48 138L30 162M50 140L42 162" stroke={WATER_COLOR} strokeWidth={3} strokeDasharray="3 6" />
      )}
      <G transform={isPouring ? 'translate(84 128) rotate(-35)' : 'translate(84 150)'}>
        <Path d="M-12 6L-30-10M-34-7L-27-14M12-8C30-12 28 10 12 8" stroke="#E07B00" strokeWidth={5} />
        <Rect x={-15} y={-14} width={30} height={28} rx={5} fill="#FB9A1E" />
      </G>
    </G>
  );
}

/** The stem is at x = 0; the space on its left is for the labels of the plant's parts. */
export function PlantScene({ state, targetDropCount }: { state: PlantState; targetDropCount: number }) {
  const { sunlight, dropPositions, arrivedCount } = state;
  return (
    <Svg width="100%" height="100%" viewBox="-148 0 268 240" preserveAspectRatio="xMidYMid meet">
      <Landscape sunlight={sunlight} />
      <Plant bloomRatio={Math.min(1, arrivedCount / targetDropCount)} />
      <WateringCan isPouring={dropPositions.some((position) => position < POURING_END_POSITION)} />
      {dropPositions.map((position, index) => {
        const dropNumber = arrivedCount + index;
        const offset = interpolate(position, PATH_POSITIONS, PATH_OFFSETS) * (dropNumber % 2 === 0 ? 1 : -1);
        return (
          <Path
            key={dropNumber}
            d={DROP_PATH}
            transform={`translate(${offset} ${interpolate(position, PATH_POSITIONS, PATH_HEIGHTS)})`}
            fill={WATER_COLOR}
            stroke="#FFFFFF"
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}
