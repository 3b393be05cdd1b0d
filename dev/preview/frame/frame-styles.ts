export const FRAME_STYLES = `
  .frame { display: flex; gap: 40px; justify-content: center; align-items: flex-start; box-sizing: border-box;
    height: 100vh; padding: 16px; background: #d9d8d2; color: #1b1b1d; font: 14px/20px system-ui, sans-serif; }
  .phone { flex: none; box-sizing: content-box; width: 390px; height: min(844px, 100vh - 88px);
    border: solid #141416; border-width: 32px 10px 24px; border-radius: 44px; background: #141416; }
  .panel { width: 320px; max-height: 100%; overflow-y: auto; }
  .panel h1 { margin: 12px 0 4px; font-size: 22px; }
  .panel h2 { margin: 20px 0 8px; font-size: 14px; }
  .panel p { margin: 4px 0; color: #44474d; }
  .panel button, .panel input[type='text'] { display: block; box-sizing: border-box; width: 100%; margin: 4px 0;
    padding: 8px 12px; border: 0; border-radius: 10px; background: #fff; color: inherit; font: inherit; text-align: left; }
  .panel button { cursor: pointer; font-weight: 600; }
  .panel button:hover { background: #f1efe9; }
  .panel small { display: block; color: #5c5f66; font-size: 12px; line-height: 16px; font-weight: 400; }
  .panel select { width: 100%; padding: 8px; border: 0; border-radius: 10px; background: #fff; font: inherit; }
  .panel .choice { margin-right: 12px; }
  .widget { padding: 12px 14px; border-radius: 18px; background: #141416; color: #fff; }
  .panel .widget button { display: flex; justify-content: space-between; padding: 2px 0; background: none; }
  .widget .count { padding: 0 8px; border-radius: 10px; background: #f6bc26; color: #141416; }
  .widget .status { color: #b9bbc1; font-weight: 400; }
`;
