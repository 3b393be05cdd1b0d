import fc from 'fast-check';
import { Parser } from 'htmlparser2';

import { createMetric } from '../../../../test/support/create-metric';
import { renderReportHtml } from './report-html';

const TODAY = '2027-01-11';

/** Creates a report with every row kind, in which each free-text field holds `text`. */
function createReportWithText(text, overrides = {}) {
  const metric = { ...createMetric({ percentile: 80 }), label: text, detail: text, valueText: text };
  const link = { label: text, href: `https://example.com/${text}` };
  const rows = [
    { kind: 'heading', text },
    { kind: 'metric', metric, visual: { kind: 'breakdown', counts: [{ label: text, count: 2 }] } },
    { kind: 'status', metric },
    { kind: 'fact', label: text, detail: text, valueText: text },
    {
      kind: 'chart',
      label: text,
      finding: text,
      visual: { kind: 'trend', bars: [{ label: text, value: 0 }] },
    },
    { kind: 'station', name: text, distanceText: text, accessibilityText: text, routes: [text] },
    { kind: 'note', text },
    { kind: 'link', ...link },
    { kind: 'unavailable', label: text, status: 'error' },
  ];
  const standout = { badgeText: text, headline: text, comparison: text, polarity: 'bad' };
  return {
    place: { kind: 'zip', zip: '11226' },
    title: text,
    subtitle: text,
    headerFacts: [text],
    pinnedStatuses: [{ title: text, detail: text }],
    coverageNotes: [text],
    standouts: { items: [standout], message: text, asOf: TODAY },
    sections: [{ name: 'housing', title: 'Housing', status: 'ok', asOf: '2027-01-09', rows }],
    questions: [{ text, finding: text }],
    relatedLinks: [{ label: text, href: `/zip/${text}` }],
    officialLinks: [link],
    sources: [{ source: 'evictions', asOf: '2026-12-30' }],
    freshness: { fetchedAt: null },
    ...overrides,
  };
}

function parseDocument(report) {
  const tags = [];
  let text = '';
  new Parser({
    onopentag: (name, attributes) => tags.push([name, ...Object.keys(attributes)].join(' ')),
    ontext: (data) => (text += data),
  }).end(renderReportHtml(report, TODAY));
  return { tags, text };
}

test('any text stays text, wherever it appears', () => {
  const fragments = fc.constantFrom(...`< > & " ' \\ </style> </title> <b> <!-- &amp; é id=`.split(' '), ' ');
  const expectedDocument = parseDocument(createReportWithText('[x]'));
  fc.assert(
    fc.property(fc.stringOf(fragments), (value) => {
      const { tags, text } = parseDocument(createReportWithText(`[${value}]`));

      expect(tags).toEqual(expectedDocument.tags);
      expect(text.split(`[${value}]`)).toHaveLength(expectedDocument.text.split('[x]').length);
    }),
  );
});

test('a title cannot end the CSS string of the page footer', () => {
  const html = renderReportHtml(createReportWithText('"; } a\\'), TODAY);

  expect(html).toContain('content: "\\22 \\3b  \\7d  a\\5c ');
});

test('an uncached section keeps its heading and says why it is empty', () => {
  const { text } = parseDocument(
    createReportWithText('x', { sections: [{ title: 'Flood', status: 'offline' }] }),
  );

  expect(text).toContain('Not available offline: Flood.');
  expect(text).toMatch(/Flood\s+Not available offline/);
});

test('sections and sources carry their own dates', () => {
  const { text } = parseDocument(createReportWithText('x'));

  expect(text).toMatch(/Housing\s+As of Jan 9, 2027/);
  expect(text).toMatch(/Department of Investigation\s+Evictions \(as of Dec 30, 2026\)/);
});

test('a stored copy names the day of its download', () => {
  const freshness = { fetchedAt: Date.parse('2027-01-08T12:00:00-05:00') };

  expect(parseDocument(createReportWithText('x', { freshness })).text).toContain(
    'Jan 11, 2027, from a copy of Jan 8, 2027',
  );
});
