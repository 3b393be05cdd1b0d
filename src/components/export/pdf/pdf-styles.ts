import { quoteCssString, type Html } from '../../../domain/export/html';
import { PAGE_MARGINS } from '../../../domain/export/page-layout';
import { lightTheme, radii, TONE_COLORS } from '../../../ui/theme';

const { colors } = lightTheme;
const { top, right, bottom, left } = PAGE_MARGINS;

// The print web view cannot read the app's font files, so the document uses the platform's grotesque.
const FONT_STACK = `'Helvetica Neue', Roboto, Helvetica, Arial, sans-serif`;
const FOOTER_STYLE = `font: 10px ${FONT_STACK}; color: ${colors.secondary}`;

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { foreground, background }]) =>
    `.${tone} { --tone: ${colors[foreground]}; --tint: ${colors[background]}; }`,
);

const DOCUMENT_RULES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 13px/17px ${FONT_STACK}; color: ${colors.text}; overflow-wrap: anywhere; }
  a { color: ${colors.link}; text-decoration: none; }
  .caption { font-size: 11px; line-height: 15px; color: ${colors.secondary}; }
  .unbroken { break-inside: avoid; page-break-inside: avoid; }
  .split { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
  .split > :last-child { flex: none; }

  header { padding: 14px 0 20px; background: ${colors.band}; color: ${colors.onBand}; }
  header > * { padding: 0 22px; }
  header .masthead { padding-bottom: 10px; border-bottom: 2px solid ${colors.onBand}; font-size: 11px; }
  header .caption { margin-top: 6px; font-size: 12px; color: ${colors.onBandSecondary}; }
  h1 { margin: 16px 0 4px; font-size: 36px; line-height: 40px; letter-spacing: -0.9px; }
  .subtitle { font-size: 16px; line-height: 22px; }

  .section-heading { padding: 22px 0 5px; border-bottom: 2px solid ${colors.band}; }
  h2 { font-size: 18px; line-height: 22px; letter-spacing: -0.3px; }
  h3 { padding-top: 12px; font-size: 11px; color: ${colors.secondary}; }
  .banner { margin-top: 12px; padding: 10px 14px; border-radius: ${radii.tile}px; background: var(--tint); }
  .banner strong { color: var(--tone); }

  .row { display: flex; align-items: center; gap: 18px; padding: 5px 0; border-bottom: 1px solid ${colors.hairline}; }
  .row.figure { align-items: flex-start; }
  .fill { flex: 1; min-width: 0; }
  .comparison { flex: none; width: 44%; }
  .value { flex: none; width: 14%; text-align: right; font-size: 18px; line-height: 20px; font-weight: 700; color: var(--tone); }
  .value.words { font-size: 13px; line-height: 17px; }
  .value.quiet { font-size: 12px; line-height: 17px; font-weight: 400; color: ${colors.secondary}; }
  .fact-value { max-width: 40%; text-align: right; font-weight: 700; }
  .badge { flex: none; min-width: 60px; padding: 10px 6px; border-radius: ${radii.tile}px; text-align: center;
    font-size: 17px; line-height: 20px; font-weight: 700; color: var(--tone); background: var(--tint); }
  .standout strong { font-size: 14px; line-height: 19px; }
  .tag { margin-right: 5px; padding: 1px 4px; border: 1px solid; border-radius: 4px; font-size: 10px; }
  .tag.filled { border-color: ${colors.hazard}; background: ${colors.hazard}; color: ${colors.onHazard}; }
  .route { display: inline-block; width: 20px; margin-left: 3px; border-radius: 50%; text-align: center;
    font-size: 13px; line-height: 20px; font-weight: 700; white-space: nowrap; }
  .route.abbreviation { font-size: 8px; vertical-align: top; }
  .source { align-items: baseline; padding: 3px 0; font-size: 10.5px; line-height: 14px; }
  .source strong { flex: none; width: 33%; }

  .track { position: relative; height: 5px; margin: 6px 5px 6px 0; border-radius: 3px; background: ${colors.fill}; }
  .track > * { position: absolute; }
  .track .bar { height: 5px; border-radius: 3px; background: var(--tone); opacity: 0.32; }
  .track .median { left: 50%; top: -3px; width: 1.5px; height: 11px; background: ${colors.chartMark}; }
  .track .dot { top: -4px; width: 13px; height: 13px; margin-left: -6.5px; border: 2px solid ${colors.card};
    border-radius: 50%; background: var(--tone); }

  .visual { margin-top: 6px; font-size: 10px; line-height: 14px; }
  .visual:first-child { margin-top: 0; }
  .trend { display: flex; align-items: flex-end; gap: 4px; text-align: center; white-space: nowrap; }
  .trend .bar { min-height: 1px; border-radius: 2px 2px 0 0; background: ${colors.chartMark}; }
  .trend .highlighted { background: ${colors.worse}; }
  .trend .incomplete { border: 1px dashed ${colors.chartMark}; background: none; }
  .count { display: flex; align-items: center; gap: 6px; padding: 1px 0; }
  .count > :first-child { width: 54%; }
  .count > :last-child { min-width: 34px; text-align: right; }
  .count .bar { height: 5px; border-radius: 3px; background: ${colors.chartMark}; }
  .grades { display: flex; gap: 2px; height: 6px; margin-bottom: 3px; border-radius: 3px; overflow: hidden; }
`;

/** Returns the style sheet. An engine without page margin boxes prints no `footerText` and no page numbers. */
export function createPdfStyles(footerText: string): Html {
  const pageRule = `@page {
    size: letter;
    margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
    @bottom-left { content: ${quoteCssString(footerText)}; ${FOOTER_STYLE}; }
    @bottom-right { content: counter(page) " of " counter(pages); ${FOOTER_STYLE}; }
  }`;
  return { markup: `<style>${[pageRule, ...TONE_RULES, DOCUMENT_RULES].join('\n')}</style>` };
}
