import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ImportFormat } from '@/domain/transfer/importedHistory';

type SourceGuide = { name: MessageDescriptor; fileTypes: string[]; steps: MessageDescriptor[] };

export const SOURCE_GUIDES = {
  clue: {
    name: msg({ message: 'Clue', comment: 'The name of another app.' }),
    fileTypes: ['ZIP', 'JSON'],
    steps: [
      msg`In Clue, open the settings and ask to download your data.`,
      msg`Copy the password that Clue shows you.`,
      msg`Save the file from Clue’s email to this phone, then choose it here.`,
    ],
  },
  flo: {
    name: msg({ message: 'Flo', comment: 'The name of another app.' }),
    fileTypes: ['ZIP', 'JSON'],
    steps: [
      msg`In Flo, ask support for a copy of your data in JSON format.`,
      msg`Flo emails you a file, and its password separately.`,
      msg`Save the file to this phone, then choose it here.`,
    ],
  },
  appleHealth: {
    name: msg`Apple Health`,
    fileTypes: ['ZIP', 'XML'],
    steps: [
      msg`In the Health app, tap your profile picture.`,
      msg`Export all health data. Only your cycle and symptoms will be imported.`,
      msg`Save the file to this phone, then choose it here.`,
    ],
  },
  drip: {
    name: msg({ message: 'drip', comment: 'The name of another app.' }),
    fileTypes: ['CSV'],
    steps: [
      msg`In drip, open the settings and export your data.`,
      msg`Save the file to this phone, then choose it here.`,
    ],
  },
  spreadsheet: {
    name: msg`Spreadsheet`,
    fileTypes: ['CSV'],
    steps: [
      msg`List the first day of each period in a column named “Start”. An “End” column is optional.`,
      msg`Save it in the CSV UTF-8 format. An export from this app works as it is.`,
      msg`Save the file to this phone, then choose it here.`,
    ],
  },
} satisfies Record<string, SourceGuide>;

export type ImportSource = keyof typeof SOURCE_GUIDES;

export const IMPORT_SOURCES = Object.keys(SOURCE_GUIDES) as ImportSource[];

export const SOURCE_BY_FORMAT: Record<ImportFormat, ImportSource> = {
  clue: 'clue',
  clueLegacy: 'clue',
  flo: 'flo',
  appleHealth: 'appleHealth',
  drip: 'drip',
  dayLogCsv: 'spreadsheet',
  periodList: 'spreadsheet',
};
