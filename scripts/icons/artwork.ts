const BAND_COLOR = '#141416';
const STAR_COLOR = '#F6BC26';
const WHITE = '#FFFFFF';
const SECONDARY_TEXT_COLOR = '#C4C6CC';

export interface Artwork {
  fileName: string;
  width: number;
  height: number;
  /** The content of an SVG element whose view box is `width` by `height`. */
  markup: string;
}

function drawWindows(): string {
  return [104, 132, 160]
    .flatMap((y) => [69, 92.5, 116].map((x) => `<rect x="${x}" y="${y}" width="15" height="19" rx="1.5"/>`))
    .join('');
}

/** A 200-unit route disc, with a walk-up and its rooftop water tower cut out. */
const MARK_MASK = `
  <mask id="mark">
    <circle cx="100" cy="100" r="100" fill="white"/>
    <g fill="black">
      <path d="M113 15 L135 33 H131 V61 H95 V33 H91 Z"/>
      <path d="M98 60 h5 l-2 24 h-5 Z M110.5 60 h5 v24 h-5 Z M123 60 h5 l2 24 h-5 Z"/>
      <path d="M66 70 h12 v14 h-12 Z"/>
      <path d="M50 81 H150 V88 L143 95 V200 H57 V95 L50 88 Z"/>
    </g>
    <g fill="white">${drawWindows()}<path d="M95 41 h36 v2.5 h-36 Z M95 51 h36 v2.5 h-36 Z"/></g>
  </mask>`;

function drawMark(centerX: number, centerY: number, diameter: number, color: string): string {
  return `
    <g transform="translate(${centerX - diameter / 2} ${centerY - diameter / 2}) scale(${diameter / 200})">
      ${MARK_MASK}
      <rect width="200" height="200" fill="${color}" mask="url(#mark)"/>
      <rect x="116" y="132" width="15" height="19" rx="1.5" fill="${WHITE}"/>
    </g>`;
}

function drawBand(ruleTop: number, ruleHeight: number, cornerRadius = 0): string {
  return `
    <clipPath id="band"><rect width="100%" height="100%" rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#band)">
      <rect width="100%" height="100%" fill="${BAND_COLOR}"/>
      <rect y="${ruleTop}" width="100%" height="${ruleHeight}" fill="${WHITE}"/>
    </g>`;
}

function drawWidgetLine(baseline: number, label: string, badgeText: string | null): string {
  const status = badgeText
    ? `<rect x="760" y="${baseline - 48}" width="152" height="66" rx="33" fill="${STAR_COLOR}"/>
       <text x="836" y="${baseline - 2}" font-size="38" text-anchor="middle" fill="${BAND_COLOR}">${badgeText}</text>`
    : `<text x="912" y="${baseline}" font-size="38" text-anchor="end" fill="${SECONDARY_TEXT_COLOR}">Nothing new</text>`;
  return `<text x="48" y="${baseline}" font-size="48" fill="${WHITE}">${label}</text>${status}`;
}

const WIDGET_PREVIEW = `
  ${drawBand(42, 6, 56)}
  <text x="48" y="116" font-size="38" fill="${SECONDARY_TEXT_COLOR}">New at your places</text>
  ${drawWidgetLine(202, '120 Alder Street', '3 new')}
  ${drawWidgetLine(304, '11215', '1 new')}
  ${drawWidgetLine(406, '34-12 Juniper Court', null)}`;

function createSquareArtwork(fileName: string, size: number, markup: string): Artwork {
  return { fileName, width: size, height: size, markup };
}

// Android launchers show the central 720 of an adaptive icon's 1080 units, and always a circle of 660.
export const ARTWORKS: Artwork[] = [
  createSquareArtwork('icon.png', 1024, drawBand(150, 22) + drawMark(512, 590, 680, STAR_COLOR)),
  createSquareArtwork('adaptive-icon-background.png', 1080, drawBand(300, 16)),
  createSquareArtwork('adaptive-icon-foreground.png', 1080, drawMark(540, 596, 450, STAR_COLOR)),
  createSquareArtwork('adaptive-icon-monochrome.png', 1080, drawMark(540, 540, 500, WHITE)),
  createSquareArtwork('splash.png', 1024, drawMark(512, 512, 1000, STAR_COLOR)),
  createSquareArtwork('notification-icon.png', 96, drawMark(48, 48, 88, WHITE)),
  { fileName: 'widget-preview.png', width: 960, height: 460, markup: WIDGET_PREVIEW },
];
