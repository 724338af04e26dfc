import { expect, test } from '../fixtures';

const REPORTS = {
  'no-data': { scenario: 'empty' },
  'six-cycles': { scenario: 'doctor-report' },
  'ten-years': { scenario: 'ten-years' },
  polish: { scenario: 'doctor-report', language: 'pl' },
  pregnancy: { scenario: 'pregnancy' },
  'interrupted-history': { scenario: 'interrupted-history', language: 'de' },
  hormones: { scenario: 'pill' },
  baby: { scenario: 'baby-year' },
  perimenopause: { scenario: 'perimenopause-bleeding' },
};

async function selectEverything(app) {
  await app.pressButton('Dates covered');
  await app.pressControl('radio', 'Everything');
  await app.pressButton('Done');
  await app.getControl('button', 'Create PDF').waitFor();
  if (await app.getControl('button', 'Details to add').isVisible()) {
    await app.pressButton('Details to add');
    await app.getControl('button', 'Done').waitFor();
    const uncheckedSwitches = app.page.getByRole('switch', { checked: false });
    while ((await uncheckedSwitches.count()) > 0) {
      await uncheckedSwitches.first().click();
    }
    await app.pressButton('Done');
  }
}

for (const [name, launchOptions] of Object.entries(REPORTS)) {
  test(`report-${name} printed with every section`, async ({ app, page, context }) => {
    await app.launchApp({ ...launchOptions, premium: true });
    await app.openRoute('DoctorReport');
    await selectEverything(app);
    await Promise.all([page.waitForEvent('download'), app.pressButton('Create PDF')]);

    const printPage = await context.newPage();
    await printPage.setContent(await page.evaluate(() => globalThis.fakeServices.pdfExporter.requests[0].html));
    await printPage.pdf({ path: `screenshots/report-${name}.pdf`, preferCSSPageSize: true });
    expect(await printPage.content()).not.toMatch(/NaN|undefined|<script/);
  });
}
