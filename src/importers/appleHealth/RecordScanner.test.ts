import { readImportFixture } from '@test/importFiles';

import { RecordScanner } from './RecordScanner';

const XML = new TextDecoder().decode(readImportFixture('apple-health.xml'));

function scanInChunks(xml, chunkLength) {
  const records = [];
  const scanner = new RecordScanner({
    isTypeSupported: (type) => type === 'MenstrualFlow',
    onRecord: (record) => records.push(record),
  });
  for (let index = 0; index < xml.length; index += chunkLength) {
    scanner.writeText(xml.slice(index, index + chunkLength));
  }
  return { status: scanner.finishScan(), timeZones: records.map(({ timeZone }) => timeZone) };
}

test.each([1, 7, 100, 100_000])('chunks of %i characters yield each record once, with its children', (chunkLength) => {
  expect(scanInChunks(XML, chunkLength)).toEqual({
    status: 'complete',
    timeZones: [undefined, undefined, undefined, 'Asia/Tokyo', undefined],
  });
});

test('the last record does not take the metadata of the many elements after it', () => {
  const workouts = '<Workout><MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/></Workout>'.repeat(3000);
  const xml = `<HealthData><Record type="HKCategoryTypeIdentifierMenstrualFlow"/>${workouts}</HealthData>`;

  expect(scanInChunks(xml, 10_000)).toEqual({ status: 'complete', timeZones: [undefined] });
});
