import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { createCorporateOwner, getTestBbl, insertRegisteredBuildings } from '../support/owner-rows';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { EXPECTED_SECTION_TITLES } from '../support/section-titles';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const getSampleCity = shareSampleCity();

async function openExportSheet(initialUrl = `/building/${FEATURED_LOTS.troubled.bbl}`) {
  const environment = await createTestEnvironment({ city: getSampleCity() });
  const { device } = await renderApp(environment, { initialUrl });
  await pressButton('Export');
  return device.services.exporter;
}

async function waitForSharedFile({ sharedFiles }) {
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

function listHeadings(html) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, text]) => text.replace('&#38;', '&'));
}

test('acceptance 11: the share sheet receives a PDF with all sections', async () => {
  const exporter = await openExportSheet();

  await pressButton(/^PDF/);

  const { format, fileName, html } = await waitForSharedFile(exporter);
  expect({ format, fileName }).toEqual({ format: 'pdf', fileName: '120-Alder-Street-report-2027-01-11.pdf' });
  expect(listHeadings(html)).toEqual([
    'What stands out',
    ...Object.values(EXPECTED_SECTION_TITLES),
    'Questions to ask',
    'Official records',
    'About this data',
  ]);
  expect(html).toContain('14 open class C violations');
  expect(html).toContain('not affiliated with the City of New York');
  expect(html).not.toMatch(/still loading|incomplete<\/strong>/i);
});

test('a ZIP report exports under its ZIP code', async () => {
  const exporter = await openExportSheet('/zip/11226');

  await pressButton(/^PDF/);

  expect((await waitForSharedFile(exporter)).fileName).toMatch(/11226-report-2027-01-11\.pdf$/);
});

test('a section that failed is named in the PDF', async () => {
  getSampleCity().injectFault({ target: 'serviceRequests', fault: { status: 500 } });
  const exporter = await openExportSheet();

  await pressButton(/^PDF/);

  const { html } = await waitForSharedFile(exporter);
  expect(listHeadings(html)).toContain('Service Requests');
  expect(html).toMatch(/Couldn’t load: [^<]*Service Requests/);
});

test('an export that does not wait names what was still loading', async () => {
  getSampleCity().injectFault({ target: 'serviceRequests', fault: 'timeout' });
  const exporter = await openExportSheet();
  await pressButton(/^PDF/);
  expect(await screen.findByRole('progressbar', { name: 'Loading the report' })).toBeVisible();

  await pressButton('Export without waiting');

  expect((await waitForSharedFile(exporter)).html).toMatch(/Still loading: [^<]*Service Requests/);
});

test('the image shows the standouts and every section', async () => {
  const exporter = await openExportSheet();

  await pressButton(/^Image/);

  const image = await screen.findByTestId('summary-image', INCLUDE_HIDDEN);
  for (const text of [
    '120 Alder Street',
    /^14 open class C violations/,
    ...Object.values(EXPECTED_SECTION_TITLES),
  ]) {
    expect(within(image).getAllByText(text, INCLUDE_HIDDEN)).not.toEqual([]);
  }
  fireEvent(image, 'layout');
  expect(await waitForSharedFile(exporter)).toMatchObject({
    format: 'png',
    fileName: '120-Alder-Street-summary-2027-01-11.png',
  });
});

test('a failed export is shown, and can be repeated', async () => {
  const exporter = await openExportSheet();
  exporter.setFailing(true);
  await pressButton(/^PDF/);
  expect(await screen.findByText('Couldn’t export the PDF')).toBeVisible();

  exporter.setFailing(false);
  await pressButton(/^PDF/);

  expect((await waitForSharedFile(exporter)).format).toBe('pdf');
});

test('a landlord’s buildings export as CSV, in the order of the list', async () => {
  const environment = await createTestEnvironment();
  const contacts = [createCorporateOwner('PLOVER & OAK LLC')];
  await insertRegisteredBuildings(environment.city, [
    { lot: 1, contacts, openClasses: 'A' },
    { lot: 2, contacts, openClasses: 'BCC' },
  ]);
  const { device } = await renderApp(environment, {
    initialUrl: '/landlord?company=PLOVER%20%26%20OAK%20LLC',
  });

  await pressButton('Export');
  await pressButton(/^Spreadsheet/);

  const { fileName, text } = await waitForSharedFile(device.services.exporter);
  expect(fileName).toBe('Plover-Oak-LLC-buildings-2027-01-11.csv');
  expect(text.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(`2 Alder Street,Brooklyn,${getTestBbl(2)},12,3,2,Same name,`),
    expect.stringContaining(`1 Alder Street,Brooklyn,${getTestBbl(1)},12,1,0,Same name,`),
  ]);
});
