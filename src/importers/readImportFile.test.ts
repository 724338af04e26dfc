import { createArchive, createReadableFile, IMPORT_OPTIONS, importContent, readImportFixture } from '@test/importFiles';

import { readImportFile } from './readImportFile';

const FLO_JSON = readImportFixture('flo.json');
const HEALTH_XML = readImportFixture('apple-health.xml');
const TWO_MEBIBYTE_XML = '<HealthData>'.padEnd(2 ** 21 - 13) + '</HealthData>';

/** Overwrites the uncompressed size of the first entry in the central directory. */
function declareEntrySize(archive, sizeBytes) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(sizeBytes, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('refusals', () => {
  test.each([
    ['plain text', 'A shopping list', 'unrecognizedFormat'],
    ['unrelated JSON', '{"items":[1]}', 'unrecognizedFormat'],
    ['unrelated XML', '<?xml version="1.0"?><gpx/>', 'unrecognizedFormat'],
    ['an image', [0x89, 0x50, 0x4e, 0x47, 0, 0], 'unrecognizedFormat'],
    ['a bank statement', 'Date,Amount\n2027-03-01,12.50', 'unrecognizedFormat'],
    ['a file of zero bytes', '', 'emptyFile'],
    ['truncated JSON', FLO_JSON.slice(0, 500), 'corruptFile'],
    ['truncated XML', HEALTH_XML.slice(0, 3000), 'corruptFile'],
    ['a truncated archive', readImportFixture('clue.zip').slice(0, 500), 'corruptFile'],
    ['a CSV cell without its closing quote', 'Start,Note\n2027-03-01,"late\n2027-03-29,', 'corruptFile'],
    ['Windows-1252 text', Buffer.from('Début\n2027-03-01', 'latin1'), 'unsupportedEncoding'],
    ['UTF-16 text', Buffer.from('\uFEFFStart\n2027-03-01', 'utf16le'), 'unsupportedEncoding'],
    ['a 7z archive', [0x37, 0x7a, 0xbc, 0xaf, 0x27, 0x1c], 'unsupportedArchive'],
    ['an empty Clue export', '[]', 'noCycleData'],
    ['a Health export without cycle records', '<HealthData></HealthData>', 'noCycleData'],
    ['a header without rows', 'Start,End', 'noCycleData'],
  ])('%s is refused with its own reason', async (_title, content, reason) => {
    expect(await importContent(content)).toMatchObject({ reason });
  });

  test('a failed read is refused', async () => {
    const file = { sizeBytes: 10, readBytes: () => Promise.reject(new Error('EIO')) };

    expect((await readImportFile(file, IMPORT_OPTIONS)).refusal).toEqual({ reason: 'readFailed' });
  });
});

describe('archives', () => {
  test('an encrypted archive requires a password', async () => {
    expect(await importContent(readImportFixture('clue.zip'))).toEqual({ reason: 'passwordRequired' });
  });

  test.each([
    ['fails', 'moon-2026'],
    ['passes', 'wrong-251'],
  ])('a wrong password that %s the one-byte ZipCrypto check is reported as wrong', async (_title, password) => {
    expect(await importContent(readImportFixture('clue.zip'), { password })).toEqual({ reason: 'wrongPassword' });
  });

  test.each([
    ['no encryption', {}],
    ['ZipCrypto', { password: 'secret', zipCrypto: true }],
    ['AES', { password: 'secret' }],
  ])('a Flo archive with %s equals its JSON', async (_title, options) => {
    const archive = await createArchive({ 'res.txt': 'Day 0', 'a1b2.json': FLO_JSON }, options);

    expect(await importContent(archive, { password: 'secret' })).toEqual(await importContent(FLO_JSON));
  });

  test('an archive entry with one altered byte is refused', async () => {
    const archive = Buffer.from(await createArchive({ 'periods.csv': 'Start\n2027-03-01' }, { level: 0 }));
    archive.write('2027-03-02', archive.indexOf('2027-03-01'));

    expect(await importContent(archive)).toEqual({ reason: 'corruptFile' });
  });

  test('the Health entry is selected by content, not by name or size', async () => {
    const archive = await createArchive({
      'apple_health_export/export_cda.xml': '<ClinicalDocument/>'.padEnd(500_000),
      'apple_health_export/导出.xml': HEALTH_XML,
    });

    expect(await importContent(archive)).toEqual(await importContent(HEALTH_XML));
  });

  test('an Excel workbook is identified', async () => {
    expect(await importContent(await createArchive({ 'xl/workbook.xml': '<workbook/>' }))).toEqual({
      reason: 'spreadsheetWorkbook',
    });
  });
});

describe('size limits', () => {
  test.each([
    ['JSON', '[{', 64_000_001, 1],
    ['XML', '<HealthData>', 8_000_000_001, 0],
  ])('oversized %s is refused without reading its body', async (_title, head, sizeBytes, expectedReadCount) => {
    const readBytes = jest.fn(createReadableFile(head).readBytes);

    expect((await readImportFile({ sizeBytes, readBytes }, IMPORT_OPTIONS)).refusal).toEqual({ reason: 'tooLarge' });
    expect(readBytes).toHaveBeenCalledTimes(expectedReadCount);
  });

  test('an archive entry that declares a size over the limit is refused', async () => {
    const archive = declareEntrySize(await createArchive({ 'measurements.json': '[]' }), 64_000_001);

    expect(await importContent(archive)).toEqual({ reason: 'tooLarge' });
  });

  test('an archive entry that declares no size and expands past the limit is refused', async () => {
    const archive = declareEntrySize(await createArchive({ 'data.json': Buffer.alloc(64_000_001, ' ') }), 0);

    expect(await importContent(archive)).toEqual({ reason: 'tooLarge' });
  });
});

describe('streaming', () => {
  test('progress is reported for each chunk', async () => {
    const onProgress = jest.fn();

    await importContent(TWO_MEBIBYTE_XML, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  test('an abort stops the import after the current chunk', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    expect(await importContent(TWO_MEBIBYTE_XML, { onProgress, signal: controller.signal })).toEqual({
      reason: 'cancelled',
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('values', () => {
  function importMeasurements(type, ...values) {
    return importContent(JSON.stringify(values.map((value) => ({ date: '2027-03-01', type, value }))));
  }

  test('a byte order mark before JSON is ignored', async () => {
    expect(await importContent([0xef, 0xbb, 0xbf, ...FLO_JSON])).toEqual(await importContent(FLO_JSON));
  });

  test('the exclusion of a second temperature does not apply to the first', async () => {
    const { dayLogs } = await importMeasurements('bbt', { celsius: 36.4 }, { celsius: 37.9, excluded: true });

    expect(dayLogs).toEqual([{ date: '2027-03-01', temperatureMillicelsius: 36_400 }]);
  });

  test('an overlong note is truncated at a character boundary and reported', async () => {
    expect(await importMeasurements('notes', { text: `${'a'.repeat(1999)}😀` })).toMatchObject({
      dayLogs: [{ note: 'a'.repeat(1999) }],
      skippedGroups: [{ reason: 'truncatedText', count: 1 }],
    });
  });
});
