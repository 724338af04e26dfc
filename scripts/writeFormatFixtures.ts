import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeBackup } from '@/storage/backup/writeBackup';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';
import { readDeviceContent, writeDeviceContent } from '@test/storage/deviceContent';
import { openNodeDevice } from '@test/storage/openNodeDevice';

/** Usage: npm run fixtures:write. Writes a database, its key, a backup and their content as JSON. */
async function writeFormatFixtures(): Promise<void> {
  const outputDirectory = `test/fixtures/formats/version-${CURRENT_SCHEMA_VERSION}`;
  if (existsSync(outputDirectory)) {
    throw new Error(`outputDirectory ${outputDirectory} exists; the fixtures of a released version must not change`);
  }
  const device = await openNodeDevice(outputDirectory);
  await writeDeviceContent(device, COMPLETE_SAMPLE_DATA);
  const backupFile = { uri: path.join(outputDirectory, 'sample.backup'), passphrase: 'fixture passphrase' };
  await writeBackup(device, backupFile, Date.UTC(2027, 4, 12));
  const content = await readDeviceContent(device);
  writeFileSync(path.join(outputDirectory, 'content.json'), `${JSON.stringify(content, null, 2)}\n`);
  console.log(`Wrote ${outputDirectory}`);
}

void writeFormatFixtures();
