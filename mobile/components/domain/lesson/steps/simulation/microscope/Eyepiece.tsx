import { getFocusError, type MicroscopeConfig, type MicroscopeState } from '@sunbula/core';
import { useId } from 'react';
import Svg, { Defs, FeGaussianBlur, Filter, G, Pattern, Rect } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { SPECIMEN_TILES, TILE_SIZE } from './specimens';

const MAX_OBJECTIVE = 40;

/** The field of view: dark without light, blank without a slide, blurred out of focus. */
export function Eyepiece({ state, slide }: { state: MicroscopeState; slide: MicroscopeConfig['slide'] }) {
  const id = useId().replace(/\W/g, '');
  const scale = state.objective / MAX_OBJECTIVE;
  const blurRadius = getFocusError(state) * (0.6 + 2 * scale);
  const maxWidth = 240 * useDrawingScale();
  return (
    <View
      style={{ maxWidth }}
      className="aspect-square flex-[5] overflow-hidden rounded-full border-8 border-viewer-control"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}>
        <Defs>
          <Pattern
            id={`specimen${id}`}
            patternUnits="userSpaceOnUse"
            width={TILE_SIZE * scale}
            height={TILE_SIZE * scale}
          >
            <G transform={`scale(${scale})`}>{SPECIMEN_TILES[slide]}</G>
          </Pattern>
          <Filter id={`blur${id}`}>
            <FeGaussianBlur stdDeviation={blurRadius} />
          </Filter>
        </Defs>
        <Rect width={TILE_SIZE} height={TILE_SIZE} fill={state.isLightOn ? '#FFFDF2' : '#0B0D0B'} />
        {state.isLightOn && state.isSlidePlaced && (
          <Rect
            width={TILE_SIZE}
            height={TILE_SIZE}
            fill={`url(#specimen${id})`}
            filter={blurRadius > 0 ? `url(#blur${id})` : undefined}
          />
        )}
      </Svg>
    </View>
  );
}
