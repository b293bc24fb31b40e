const GRAIN_PATH = 'M0 0C-52-40-52-118 0-178C52-118 52-40 0 0Z';
const GRAIN_ROW_OFFSETS = [-110, 10, 130];

/** Draws the logo, an ear of wheat that grows from an open book, on a 1024-unit square. */
export function drawLogo({ scale, background }: { scale: number; background?: string }): Buffer {
  const grains = GRAIN_ROW_OFFSETS.flatMap((y) => [
    `<path d="${GRAIN_PATH}" fill="#F2C55C" transform="translate(-12 ${y}) rotate(-42)"/>`,
    `<path d="${GRAIN_PATH}" fill="#E0AC3C" transform="translate(12 ${y}) rotate(42)"/>`,
  ]);
  const bookPage = 'M14 300C90 226 200 206 318 226V322C200 304 100 322 14 384Z';
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${background ? `<rect width="1024" height="1024" fill="${background}"/>` : ''}
    <g transform="translate(512 512) scale(${scale})">
      <path d="M0 262V-170" stroke="#F2C55C" stroke-width="20" stroke-linecap="round"/>
      <path d="${GRAIN_PATH}" fill="#FFE7A8" transform="translate(0 -206)"/>
      ${grains.join('')}
      <path d="${bookPage}" fill="#FFFFFF"/>
      <path d="${bookPage}" fill="#E8F5E9" transform="scale(-1 1)"/>
    </g>
  </svg>`);
}
