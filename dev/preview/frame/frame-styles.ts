import { fontFamilies, lightTheme } from '../../../src/ui/theme';

const { colors } = lightTheme;
const FRAME_COLOR = '#D9D8D2';

/** Three columns, with the phone in the middle. A narrow window puts both panels beside the phone. */
export const FRAME_STYLES = `
  .frame { flex: 1; display: grid; grid-template: 'places phone controls' 100vh / minmax(0, 340px) auto minmax(0, 340px);
    justify-content: center; column-gap: clamp(20px, 3vw, 48px); padding: 0 20px;
    background: ${FRAME_COLOR}; color: ${colors.text}; font: 14px/20px ${fontFamilies.regular}, system-ui, sans-serif; }
  .phone { grid-area: phone; align-self: start; margin-top: 16px; padding: 32px 10px 24px;
    border-radius: 44px; background: ${colors.band}; box-shadow: 0 12px 40px #0003; }
  .phone iframe { display: block; width: 390px; height: min(844px, 100vh - 88px); border: 0; border-radius: 0 0 16px 16px; }
  .panel { padding: 32px 0 24px; overflow-y: auto; scrollbar-width: thin; }
  .places { grid-area: places; }
  .controls { grid-area: controls; }
  @media (max-width: 959px) {
    .frame { grid-template: 'phone places' 50vh 'phone controls' 50vh / auto minmax(0, 340px); }
    .controls { border-top: 1px solid ${colors.chartMark}; }
  }

  .panel h1 { margin: 0; font: 26px/31px ${fontFamilies.extraBold}; letter-spacing: -0.6px; }
  .panel h2 { margin: 20px 0 6px; font: 16px/22px ${fontFamilies.bold}; }
  .panel h2:first-child { margin-top: 6px; }
  .panel section { margin-top: 20px; }
  .panel p { margin: 6px 0; color: #44474D; }
  .panel button, .panel select, .panel input[type='text'] { display: block; box-sizing: border-box; width: 100%; margin: 6px 0;
    padding: 9px 12px; border: 0; border-radius: 10px; background: ${colors.card}; color: inherit; font: inherit; text-align: left; }
  .panel button { cursor: pointer; font-family: ${fontFamilies.semiBold}; }
  .panel button:hover { background: ${colors.pressed}; }
  .panel input { margin: 0 2px 0 0; vertical-align: -1px; accent-color: ${colors.primary}; }
  .panel small { display: block; color: ${colors.secondary}; font: 12px/16px ${fontFamilies.regular}; }
  .panel .choice { margin-right: 16px; }
  .panel form { display: flex; gap: 6px; margin: -6px 0; }
  .panel form button, .panel form button:hover { width: auto; background: ${colors.primary}; color: ${colors.onPrimary}; }

  .widget { padding: 12px 14px; border-radius: 18px; background: ${colors.band}; color: ${colors.onBand}; }
  .panel .widget button { display: flex; justify-content: space-between; align-items: center; gap: 8px; padding: 0; background: none; }
  .widget .count { flex: none; padding: 0 8px; border-radius: 10px; background: ${colors.star}; color: ${colors.onStar}; }
  .widget .status { flex: none; color: ${colors.onBandSecondary}; font-family: ${fontFamilies.regular}; }
`;
