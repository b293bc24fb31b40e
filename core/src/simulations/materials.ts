export const MATERIALS = [
  { id: 'ironNail', isConductor: true, isMagnetic: true },
  { id: 'woodenStick', isConductor: false, isMagnetic: false },
  { id: 'copperWire', isConductor: true, isMagnetic: false },
  { id: 'steelClip', isConductor: true, isMagnetic: true },
  { id: 'eraser', isConductor: false, isMagnetic: false },
  { id: 'aluminiumFoil', isConductor: true, isMagnetic: false },
] as const;
export type Material = (typeof MATERIALS)[number];
