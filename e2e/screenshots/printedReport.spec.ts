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

for (const [name, launchOptions] of Object.entries(REPORTS)) {
  test(`report-${name} printed with every section`, async ({ app, page, context }) => {
    await app.launchApp({ ...launchOptions, premium: true });
    await app.openRoute('DoctorReport');
    await app.pressControl('radio', 'Everything');
    const uncheckedSwitches = page.getByRole('switch', { checked: false });
    while ((await uncheckedSwitches.count()) > 0) {
      await uncheckedSwitches.first().click();
    }
    await Promise.all([page.waitForEvent('download'), app.pressButton('Create PDF')]);

    const printPage = await context.newPage();
    await printPage.setContent(await page.evaluate(() => globalThis.fakeServices.pdfExporter.requests[0].html));
    await printPage.pdf({ path: `screenshots/report-${name}.pdf`, preferCSSPageSize: true });
    expect(await printPage.content()).not.toMatch(/NaN|undefined|<script/);
  });
}
