import type { Material } from '@sunbula/core';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

/** Each is 80 units wide and centred on the origin. */
const DRAWINGS: Record<Material['id'], ReactNode> = {
  ironNail: <Path d="M-40-11h6v7h60L40 0 26 4h-60v7h-6z" fill="#78848C" stroke="#3E474D" />,
  woodenStick: (
    <>
      <Rect x={-40} y={-8} width={80} height={16} rx={7} fill="#D9A866" stroke="#8A5A22" />
      <Path d="M-30-2q15-4 28 0t30-1M-22 3h34" fill="none" stroke="#A87635" />
    </>
  ),
  copperWire: (
    <Path d="M-40 0h10q5-22 10 0t10 0 10 0 10 0 10 0 10 0h10" fill="none" stroke="#C2622B" strokeWidth={4} />
  ),
  steelClip: (
    <Path
      d="M14-3h-36a5 5 0 0 0 0 12h52a9 9 0 0 0 0-19h-58a11 11 0 0 0 0 24h40"
      fill="none"
      stroke="#5F6B73"
      strokeWidth={3}
    />
  ),
  eraser: (
    <>
      <Rect x={-40} y={-12} width={80} height={24} rx={6} fill="#F29AA8" stroke="#A8495A" />
      <Rect x={-16} y={-13} width={40} height={26} fill="#4DA8F0" stroke="#1F6AA8" />
    </>
  ),
  aluminiumFoil: (
    <>
      <Path d="M-40-7l18-6 20 4 22-5 20 6-2 17-20 4-20-3-20 4-18-6z" fill="#DCE2E6" stroke="#7C878E" />
      <Path d="M-22-13l6 14-6 13M-2-9l8 9-8 10M20-14l-4 13 12 5" fill="none" stroke="#A3ADB3" />
    </>
  ),
};

export function MaterialDrawing({ material, x, y }: { material: Material; x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
      {DRAWINGS[material.id]}
    </G>
  );
}
