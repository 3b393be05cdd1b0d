export const WIDGET_ROWS = [
  { label: '11215', newCount: 1204, url: 'cityaddress://whats-new/zip%3A11215' },
  { label: '120 Alder Street', newCount: 1, url: 'cityaddress://whats-new/3000010001' },
  { label: '34-12 Juniper Court', newCount: 0, url: 'cityaddress://building/4000020002' },
  { label: '9 Fourth Place', newCount: 0, url: 'cityaddress://building/1000030003' },
];

export const EXPECTED_TEXTS = [
  'New at your places',
  ...['11215', '1,204 new'],
  ...['120 Alder Street', '1 new'],
  ...['34-12 Juniper Court', 'Nothing new'],
];

export const EXPECTED_EMPTY_TEXTS = ['New at your places', 'Star an address or ZIP to follow it.'];

export const EXPECTED_LINKS = [
  ['cityaddress://whats-new/zip%3A11215', '11215, 1,204 new'],
  ['cityaddress://whats-new/3000010001', '120 Alder Street, 1 new'],
  ['cityaddress://building/4000020002', '34-12 Juniper Court, Nothing new'],
];

export function listColors(tree) {
  return new Set(JSON.stringify(tree).match(/#[0-9A-F]{6}/gi));
}

export function listBandColors({ colors }) {
  return new Set([colors.band, colors.onBand, colors.onBandSecondary, colors.star, colors.onStar]);
}
