const FACE =
  '<circle class="ink" cx="25" cy="38" r="2.4"/><circle class="ink" cx="39" cy="38" r="2.4"/>' +
  '<ellipse class="light" cx="32" cy="46" rx="7" ry="5"/><path class="ink" d="M29.5 43.5h5L32 47z"/>';
const HEAD = `<ellipse cx="32" cy="39" rx="19" ry="16"/>${FACE}`;
const pair = (left: string) => `${left}<g transform="matrix(-1 0 0 1 64 0)">${left}</g>`;

const SHAPES = {
  fox: pair('<path class="dark" d="M13 34 14 9l17 16z"/>') + HEAD,
  bunny:
    pair(
      '<ellipse cx="23" cy="18" rx="5.5" ry="13"/><ellipse class="light" cx="23" cy="18" rx="2" ry="8"/>',
    ) + HEAD,
  bear: pair('<circle class="dark" cx="17" cy="24" r="7.5"/>') + HEAD,
  wyvern:
    pair('<path class="light" d="M19 29 15 8l13 17z"/><path class="dark" d="M17 48 3 30l15 2z"/>') +
    HEAD,
  owl:
    '<path d="M13 12q19 10 38 0v26a19 18 0 0 1-38 0z"/><path class="dark" d="M28 38h8l-4 8z"/>' +
    pair(
      '<circle class="light" cx="23.5" cy="31" r="7.5"/><circle class="ink" cx="24" cy="31" r="3"/>',
    ),
  frog:
    '<ellipse cx="32" cy="38" rx="23" ry="15"/><path class="dark" d="M20 39h24q-12 12-24 0z"/>' +
    pair(
      '<circle cx="20" cy="23" r="9"/><circle class="light" cx="20" cy="23" r="5.5"/><circle class="ink" cx="20" cy="23" r="2.6"/>',
    ),
  egg:
    '<path d="M32 8c11 0 18 18 18 30a18 18 0 0 1-36 0C14 26 21 8 32 8z"/>' +
    '<circle class="light" cx="26" cy="26" r="4"/><circle class="dark" cx="39" cy="38" r="5"/><circle class="light" cx="26" cy="45" r="3"/>',
  orb: '<circle class="dark" cx="32" cy="32" r="22"/><circle cx="29" cy="29" r="17.5"/><circle class="light" cx="23" cy="22" r="5"/>',
  gem: '<path d="M32 6 52 26 32 58 12 26z"/><path class="light" d="M32 6v20H12z"/><path class="dark" d="M32 26h20L32 58z"/>',
  crown:
    '<path d="M9 19l13 12 10-18 10 18 13-12-5 27H14z"/><path class="dark" d="M14 45h36v7H14z"/><circle class="light" cx="32" cy="36" r="4"/>',
  lantern:
    '<path class="dark" d="M29 6h6v6l11 8H18l11-8zM20 51h24v6H20z"/><path d="M18 20h28l-3 31H21z"/><path class="light" d="M32 25q12 20 0 21-12-1 0-21z"/>',
  key: '<g transform="rotate(-40 32 32)"><path class="dark" d="M29 24h6v20h8v5h-8v4h10v6H29z"/><circle cx="32" cy="17" r="12"/><circle class="light" cx="32" cy="17" r="5"/></g>',
  blade:
    '<g transform="rotate(45 32 32)"><path d="M32-1l7 11v33H25V10z"/><path class="light" d="M32-1v44h-7V10z"/><path class="dark" d="M19 43h26v5H35v15h-6V48H19z"/></g>',
};
export type Shape = keyof typeof SHAPES;

/** A flat picture in three shades of one hue. Fills are inline, for the phones' SVG decoders. */
export function drawPicture(shape: Shape, hue: number): string {
  const shade = (saturation: number, lightness: number) =>
    `fill="hsl(${hue},${saturation}%,${lightness}%)"`;
  const drawing = SHAPES[shape]
    .replaceAll('class="light"', shade(70, 87))
    .replaceAll('class="dark"', shade(46, 42))
    .replaceAll('class="ink"', shade(30, 14));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><g ${shade(60, 62)}>${drawing}</g></svg>`;
}
