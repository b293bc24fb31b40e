import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

/** Rotations are in degrees. Wings turn about the shoulder and the head about the neck. */
const POSES = {
  resting: { wingRotation: 0, headRotation: 0, isBeakOpen: false, hasFarWing: false },
  explaining: { wingRotation: 0, headRotation: -4, isBeakOpen: true, hasFarWing: true },
  encouraging: { wingRotation: 62, headRotation: 9, isBeakOpen: false, hasFarWing: false },
  celebrating: { wingRotation: 62, headRotation: -18, isBeakOpen: true, hasFarWing: true },
};
export type SunbirdPose = keyof typeof POSES;

const COLORS = {
  crown: '#12B5A0',
  body: '#1F6FB5',
  throat: '#6C4BD1',
  wing: '#0E8F86',
  feather: '#274B8F',
  tuft: '#FF8A1E',
  beak: '#5C6672',
  gold: '#F5B82E',
};
const WING_PATH = 'M47 55c8 7 2 19-10 23q-7 3-7 0-8 2-7-2-7 0-4-4c6-10 18-24 28-17z';
const STARS = [
  [10, 16],
  [90, 80],
  [30, 7],
];

/** A male Palestine sunbird that faces right. */
export function SunbirdDrawing({ pose, size }: { pose: SunbirdPose; size: number }) {
  const { wingRotation, headRotation, isBeakOpen, hasFarWing } = POSES[pose];
  const isCelebrating = pose === 'celebrating';
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {hasFarWing && (
        <Path d={WING_PATH} fill={COLORS.feather} transform="translate(108 2) scale(-1 1) rotate(48 45 58)" />
      )}
      <Path d="M32 68 5 80q-1 5 5 4-1 6 5 4l23-9z" fill={COLORS.feather} />
      <Path
        d="M45 84v11m-5 1h11M57 83v12m-4 1h11"
        stroke={COLORS.beak}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={49} cy={64} rx={24} ry={23} fill={COLORS.body} />
      <Path d="M46 48h21c9 9 8 22 1 29-14-2-22-14-22-29z" fill={COLORS.throat} />
      <Path d="M46 58q11-1 14 7-4 1-5 0 2 4 0 7-8-4-9-14z" fill={COLORS.tuft} />
      <G transform={`rotate(${headRotation} 53 48)`}>
        <Path d="M70 29q19-1 28 14-12-8-28-7z" fill={COLORS.beak} />
        {isBeakOpen && <Path d="M70 37q13 3 19 14-9-7-21-9z" fill={COLORS.beak} />}
        <Path d="M50 15q-7-4-4-9 4 1 7 5 1-5 5-5 1 5-1 9z" fill={COLORS.crown} />
        <Circle cx={53} cy={34} r={21} fill={COLORS.crown} />
        <Ellipse cx={53} cy={44} rx={5} ry={3.2} fill="#FFB199" />
        {isCelebrating ? (
          <Path d="M53 33q6-9 12 0" fill="none" stroke="#14213D" strokeWidth={3.2} strokeLinecap="round" />
        ) : (
          <>
            <Circle cx={59} cy={31} r={8} fill="#FFFFFF" />
            <Circle cx={60.5} cy={31} r={5} fill="#14213D" />
            <Circle cx={62.2} cy={29} r={1.8} fill="#FFFFFF" />
          </>
        )}
      </G>
      <Path d={WING_PATH} fill={COLORS.wing} transform={`rotate(${wingRotation} 43 60)`} />
      {isCelebrating &&
        STARS.map(([x, y]) => (
          <Path key={x} d={`M${x} ${y}m0-6q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6z`} fill={COLORS.gold} />
        ))}
    </Svg>
  );
}
