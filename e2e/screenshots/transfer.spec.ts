import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateClueExport } from '../../dev/scenarios/generateClueExport';
import { captureStates } from '../captureStates';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures/import');
const CLUE_EXPORT = generateClueExport('2027-05-12', 6);
const CLUE_ARCHIVE = readFileSync(path.join(FIXTURE_DIRECTORY, 'clue.zip'));
const IMPORT_BUTTON = /^Import \d|Tage importieren$/;
const IMPORT = { launch: { scenario: 'empty' }, route: ['Import'] };

function chooseContent(app, content, buttonName) {
  return app.chooseFile(
    { name: 'export', mimeType: 'application/octet-stream', buffer: Buffer.from(content) },
    buttonName,
  );
}

function defineResultState(content, scenario = 'empty') {
  return {
    launch: { scenario },
    route: ['Import'],
    async prepareState(app) {
      await chooseContent(app, content);
      await app.getControl('button', 'Choose another file').waitFor();
    },
  };
}

/** Picks an Apple Health file whose reads never resolve past 40% of its size. */
function installStalledFile() {
  globalThis.fakeServices.filePicker.pickFile = async () => ({
    uri: 'file:///cache/export.xml',
    sizeBytes: 10e6,
    readBytes: (offset, length) =>
      new Promise((resolve) => offset < 4e6 && resolve(new TextEncoder().encode('<HealthData>'.padEnd(length)))),
  });
}

captureStates({
  'transfer-instructions': IMPORT,
  'transfer-reading': {
    ...IMPORT,
    async prepareState(app) {
      await app.page.evaluate(installStalledFile);
      await app.pressButton('Choose a file');
    },
  },
  'transfer-preview': defineResultState(CLUE_EXPORT),
  'transfer-preview-conflicts': defineResultState(
    readFileSync(path.join(FIXTURE_DIRECTORY, 'clue-measurements.json')),
    'regular-cycles',
  ),
  'transfer-nothing-new': defineResultState('Start,Cycle length\n2027-04-26,28', 'regular-cycles'),
  'transfer-complete': {
    ...IMPORT,
    async prepareState(app) {
      await chooseContent(app, CLUE_EXPORT);
      await app.pressButton(IMPORT_BUTTON);
      await app.getControl('button', 'Continue').waitFor();
    },
  },
  'transfer-wrong-password': {
    ...IMPORT,
    async prepareState(app) {
      await chooseContent(app, CLUE_ARCHIVE);
      await app.enterText('File password', 'moon-2026');
      await app.pressButton('Open the file');
    },
  },
  'transfer-date-order': { ...IMPORT, prepareState: (app) => chooseContent(app, 'Start\n03/04/2026\n01/05/2026') },
  'transfer-unrecognized': defineResultState('A shopping list'),
  'transfer-damaged': defineResultState('[{"date":'),
  'transfer-mixed-dates': defineResultState('Start\n25/03/2026\n04/22/2026'),
  'transfer-no-cycle-data': defineResultState('[{"type":"weight","date":"2027-03-01","value":{"kilograms":64}}]'),
  'transfer-export': { launch: { scenario: 'regular-cycles' }, route: ['Export'] },
  'transfer-export-empty': { launch: { scenario: 'empty' }, route: ['Export'] },
  'transfer-export-failed': {
    launch: { scenario: 'baby-year' },
    route: ['Export'],
    async prepareState(app) {
      await app.page.evaluate(() => (globalThis.fakeServices.disk.isFull = true));
      await app.pressButton('Export baby logs');
    },
  },
});
