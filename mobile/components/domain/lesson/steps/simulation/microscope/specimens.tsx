import type { MicroscopeConfig } from '@sunbula/core';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export const TILE_SIZE = 240;
/** Two rows of plant cells, offset like bricks; the tile repeats seamlessly. */
const CELL_ORIGINS = ['0 0', '-120 120', '120 120'];
const CHLOROPLAST_CENTERS = [
  [26, 30],
  [70, 19],
  [118, 18],
  [166, 19],
  [214, 32],
  [216, 84],
  [168, 102],
  [118, 103],
  [70, 101],
];

function drawPlantCells(
  colors: { wall: string; cytoplasm: string; nucleus: string },
  hasChloroplasts: boolean,
) {
  return (
    <G>
      {CELL_ORIGINS.map((origin) => (
        <G key={origin} transform={`translate(${origin})`}>
          <Rect width={240} height={120} fill={colors.wall} />
          <Rect x={4} y={4} width={232} height={112} rx={22} fill={colors.cytoplasm} />
          <Ellipse cx={136} cy={60} rx={62} ry={28} fill="#FFFFFF" opacity={0.55} />
          <Circle cx={42} cy={68} r={16} fill={colors.nucleus} />
          {hasChloroplasts &&
            CHLOROPLAST_CENTERS.map(([cx, cy], index) => (
              <Ellipse key={index} cx={cx} cy={cy} rx={13} ry={8} fill="#2E9E3F" />
            ))}
        </G>
      ))}
    </G>
  );
}

/** One tile of each specimen as the ×40 objective shows it. */
export const SPECIMEN_TILES: Record<MicroscopeConfig['slide'], ReactElement> = {
  onionCells: drawPlantCells({ wall: '#A9713A', cytoplasm: '#F7E3B5', nucleus: '#7A4418' }, false),
  leafCells: drawPlantCells({ wall: '#33691E', cytoplasm: '#DCEDC8', nucleus: '#7E57C2' }, true),
  cheekCells: (
    <G>
      {['translate(62 60)', 'translate(178 96) rotate(110)', 'translate(84 178) rotate(230)'].map(
        (transform) => (
          <G key={transform} transform={transform}>
            <Path
              d="M-48-10Q-42-46-4-46Q40-52 48-12Q56 28 18 44Q-14 54-38 30Q-54 14-48-10Z"
              fill="#CFE2F7"
              stroke="#5C8FC9"
              strokeWidth={2}
            />
            <Circle r={11} fill="#28478F" />
          </G>
        ),
      )}
    </G>
  ),
  pondWater: (
    <G>
      {/* A paramecium with its cilia, an amoeba and a euglena with its flagellum. */}
      <G transform="translate(76 62) rotate(-25)">
        <Ellipse rx={58} ry={26} fill="none" stroke="#8D6E63" strokeWidth={9} strokeDasharray="1.5 4" />
        <Ellipse rx={54} ry={22} fill="#EFD9B8" stroke="#8D6E63" strokeWidth={2} />
        <Ellipse rx={13} ry={8} fill="#A1665E" />
      </G>
      <Path
        d="M40 170Q14 140 52 146Q62 108 86 142Q130 126 112 166Q144 200 102 200Q86 238 68 202Q20 214 40 170Z"
        fill="#DDD3EA"
        stroke="#8673A8"
        strokeWidth={2}
      />
      <Circle cx={78} cy={172} r={10} fill="#6A5492" />
      <Path d="M182 84Q214 126 180 180Q152 128 182 84Z" fill="#8BC34A" stroke="#33691E" strokeWidth={2} />
      <Path d="M182 84Q170 62 190 54T198 22" fill="none" stroke="#33691E" strokeWidth={2} />
      <Circle cx={182} cy={101} r={4} fill="#D32F2F" />
      <Circle cx={182} cy={132} r={7} fill="#33691E" />
    </G>
  ),
};
