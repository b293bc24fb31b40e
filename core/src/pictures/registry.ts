import type { PictureKind } from './arguments';
import { abacus } from './abacus';
import { angle } from './angle';
import { array } from './array';
import { bars } from './bars';
import { blocks } from './blocks';
import { bond } from './bond';
import { circle } from './circle';
import { clock } from './clock';
import { column } from './column';
import { cycle } from './cycle';
import { svg, file, map } from './diagram';
import { dice } from './dice';
import { emoji } from './emoji';
import { factors } from './factors';
import { flow } from './flow';
import { fraction } from './fraction';
import { frame } from './frame';
import { gauge } from './gauge';
import { grid } from './grid';
import { groups } from './groups';
import { line } from './line';
import { lines } from './lines';
import { money } from './money';
import { net } from './net';
import { numbers } from './numbers';
import { pictograph } from './pictograph';
import { places } from './places';
import { plot } from './plot';
import { position } from './position';
import { ruler } from './ruler';
import { scales } from './scales';
import { shape } from './shape';
import { solid } from './solid';
import { spinner } from './spinner';
import { table } from './table';
import { tally } from './tally';
import { tape } from './tape';
import { text } from './text';
import { timeline } from './timeline';
import { tree } from './tree';
import { venn } from './venn';

/** Each kind by the word that starts its source. */
export const PICTURE_KINDS = new Map<string, PictureKind>(
  Object.entries({
    abacus,
    angle,
    array,
    bars,
    blocks,
    bond,
    circle,
    clock,
    column,
    cycle,
    dice,
    emoji,
    factors,
    file,
    flow,
    fraction,
    frame,
    gauge,
    grid,
    groups,
    line,
    lines,
    map,
    money,
    net,
    numbers,
    pictograph,
    places,
    plot,
    position,
    ruler,
    scales,
    shape,
    solid,
    spinner,
    svg,
    table,
    tally,
    tape,
    text,
    timeline,
    tree,
    venn,
  }),
);
