import { type FileHandle, open } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { toLocalDate } from '@/domain/dates/instant';
import { parseLocalDate } from '@/domain/dates/localDate';
import { getSum } from '@/domain/statistics/descriptiveStatistics';
import { DATE_ORDERS, type ImportOptions } from '@/importers/importOptions';
import type { ImportRefusal } from '@/importers/ImportRefusal';
import { readImportFile } from '@/importers/readImportFile';
import { MAXIMUM_DOCUMENT_MEGABYTES, MAXIMUM_FILE_GIGABYTES } from '@/importers/sizeLimits';
import type { ReadableFile } from '@/services/FilePicker';

const USAGE =
  'Usage: npm run --silent import:inspect -- FILE [--today DATE] [--password TEXT] [--date-order dayFirst|monthFirst]';

const REFUSAL_DESCRIPTIONS: Record<ImportRefusal['reason'], string> = {
  unrecognizedFormat: 'the content matches no supported ZIP, XML, JSON or CSV format',
  unsupportedArchive: 'the archive type, compression or encryption is unsupported; extract the archive first',
  unsupportedEncoding: 'the text is not valid UTF-8; save the file as UTF-8',
  spreadsheetWorkbook: 'the file is a spreadsheet workbook; save it as CSV',
  emptyFile: 'the file is empty',
  corruptFile: 'the file is truncated or has invalid syntax',
  readFailed: 'the file could not be read',
  tooLarge: `the size exceeds ${MAXIMUM_DOCUMENT_MEGABYTES} MB for JSON and CSV, or ${MAXIMUM_FILE_GIGABYTES} GB for ZIP and XML`,
  passwordRequired: 'the archive is encrypted; pass --password',
  wrongPassword: 'the value of --password does not decrypt the archive',
  cancelled: 'the import was cancelled',
  noCycleData: 'the format is recognized, but no record holds usable cycle data',
  ambiguousDateOrder: 'day and month are ambiguous in every date; pass --date-order',
  mixedDateOrder: 'the file has both day-first and month-first dates',
};

function parseArguments(): { filePath: string; options: ImportOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' }, password: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = parseLocalDate(values.today ?? toLocalDate(Date.now(), timeZone));
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (filePath === undefined || positionals.length > 1) {
    throw new RangeError(USAGE);
  }
  if (today === null) {
    throw new RangeError(`--today must be a YYYY-MM-DD date; received ${values.today}`);
  }
  if (dateOrder !== values['date-order']) {
    throw new RangeError(`--date-order must be ${DATE_ORDERS.join(' or ')}; received ${values['date-order']}`);
  }
  return { filePath, options: { today, timeZone, dateOrder, password: values.password } };
}

async function createReadableFile(handle: FileHandle): Promise<ReadableFile> {
  return {
    sizeBytes: (await handle.stat()).size,
    async readBytes(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
  };
}

function describeRefusal({ reason, ...details }: ImportRefusal, cause: unknown): string {
  const detailsText = Object.keys(details).length > 0 && JSON.stringify(details);
  return [`${reason}: ${REFUSAL_DESCRIPTIONS[reason]}`, detailsText, cause].filter(Boolean).join('; ');
}

async function inspectImport(): Promise<void> {
  const { filePath, options } = parseArguments();
  const handle = await open(filePath);
  const result = await readImportFile(await createReadableFile(handle), options).finally(() => handle.close());
  if (result.status === 'refused') {
    throw new Error(describeRefusal(result.refusal, result.cause));
  }
  const { format, dayLogs, skippedGroups } = result.history;
  console.log(
    JSON.stringify({ format, dayLogs, skippedCount: getSum(skippedGroups.map(({ count }) => count)) }, null, 2),
  );
}

inspectImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
