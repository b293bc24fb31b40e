import { Circle, G, Path, Rect } from 'react-native-svg';

export function Wire({ path, hasCurrent }: { path: string; hasCurrent: boolean }) {
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={path} stroke="#37474F" strokeWidth={5} />
      {hasCurrent && <Path d={path} stroke="#FFD54F" strokeWidth={3} strokeDasharray="1 9" />}
    </G>
  );
}

/** Its socket is centred on `x` and `y`. Without `power` the socket is empty. */
export function Bulb({ x, y, power }: { x: number; y: number; power?: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      {power !== undefined && (
        <>
          {power > 0 && <Circle cy={-24} r={19 + 14 * power} fill="#FFC107" opacity={0.3 + 0.2 * power} />}
          <Path
            d="M-7-6c0-8-9-10-9-20a16 16 0 0 1 32 0c0 10-9 12-9 20z"
            fill={power === 1 ? '#FFE234' : power > 0 ? '#FFF3B0' : '#FFFFFF'}
            stroke="#546E7A"
            strokeWidth={2}
          />
          <Path
            d="M-3-7l-3-17 4 3 2-4 2 4 4-3-3 17"
            fill="none"
            stroke={power > 0 ? '#E65100' : '#90A4AE'}
            strokeWidth={1.5}
          />
        </>
      )}
      <Rect x={-18} y={-7} width={36} height={14} rx={4} fill="#1565C0" />
      <Rect x={-8} y={-7} width={16} height={9} fill={power === undefined ? '#E8F5E9' : '#B0BEC5'} />
    </G>
  );
}

/** The battery and the switch, with the wire from (40, `top`) around to (280, `top`). */
export function PowerSupply({
  top,
  isClosed,
  hasCurrent,
}: {
  top: number;
  isClosed: boolean;
  hasCurrent: boolean;
}) {
  return (
    <>
      <Wire path={`M40 ${top}V156H200M244 156H280V${top}`} hasCurrent={hasCurrent} />
      <Rect x={76} y={143} width={66} height={26} rx={4} fill="#263238" />
      <Path d="M120 143h22v8h5v10h-5v8h-22z" fill="#EF6C00" />
      <Path d="M84 156h10M126 156h10M131 151v10" stroke="#FFFFFF" strokeWidth={2.5} />
      <Path
        d={isClosed ? 'M200 156h44' : 'M200 156l38-22'}
        stroke="#C62828"
        strokeWidth={6}
        strokeLinecap="round"
      />
      {[200, 244].map((x) => (
        <Circle key={x} cx={x} cy={156} r={5.5} fill="#FFFFFF" stroke="#37474F" strokeWidth={3} />
      ))}
    </>
  );
}
