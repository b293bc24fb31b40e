import type { MicroscopeState } from '@sunbula/core';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

const METAL_COLOR = '#90A4AE';
const FRAME_COLOR = '#37474F';
/** The ring colours are the standard ones of these magnifications. */
const OBJECTIVE_STYLES = {
  4: { length: 10, color: '#E53935' },
  10: { length: 15, color: '#FDD835' },
  40: { length: 20, color: '#29B6F6' },
};

/** A side view that follows the controls: the slide, the lamp, the objective and the stage's height. */
export function MicroscopeDrawing({ state }: { state: MicroscopeState }) {
  const { accent } = useThemeColors();
  const objective = OBJECTIVE_STYLES[state.objective];
  const stageY = 110 - state.focus * 1.5;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 160">
      <Path d="M44 44C96 44 94 108 76 146" fill="none" stroke={accent} strokeWidth={15} />
      <Rect x={6} y={142} width={90} height={15} rx={7} fill={accent} />
      <Rect x={28} y={8} width={16} height={18} fill={METAL_COLOR} />
      <Rect x={24} y={3} width={24} height={8} rx={3} fill={FRAME_COLOR} />
      <Rect x={23} y={23} width={26} height={40} rx={4} fill="#FFFFFF" stroke={METAL_COLOR} strokeWidth={2} />
      <Path d="M24 66L14 77M48 66L58 77" stroke={METAL_COLOR} strokeWidth={8} />
      <Rect x={30} y={70} width={12} height={objective.length} rx={2} fill={METAL_COLOR} />
      <Rect x={30} y={63 + objective.length} width={12} height={4} fill={objective.color} />
      <Rect x={18} y={60} width={36} height={11} rx={5} fill={FRAME_COLOR} />
      {state.isLightOn && <Path d={`M29 134L18 ${stageY}H54L43 134Z`} fill="#FFE066" />}
      <Circle cx={36} cy={135} r={8} fill={state.isLightOn ? '#FFB300' : METAL_COLOR} />
      <Rect x={24} y={135} width={24} height={8} rx={2} fill={FRAME_COLOR} />
      <Rect x={4} y={stageY} width={78} height={7} rx={3} fill={FRAME_COLOR} />
      {state.isSlidePlaced && (
        <G>
          <Rect x={14} y={stageY - 4} width={44} height={4} rx={1} fill="#4FC3F7" />
          <Rect x={30} y={stageY - 5} width={12} height={5} rx={2} fill="#D81B60" />
        </G>
      )}
      <G transform={`translate(84 116) rotate(${state.focus * 30})`}>
        <Circle r={12} fill={FRAME_COLOR} stroke="#FFFFFF" strokeWidth={2} />
        <Path d="M0 0V-7" stroke="#FFFFFF" strokeWidth={3} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
