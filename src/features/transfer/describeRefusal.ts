import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Weight from 'lucide-react-native/icons/weight';

import type { ImportRefusal } from '@/importers/ImportRefusal';
import { MAXIMUM_DOCUMENT_MEGABYTES, MAXIMUM_FILE_GIGABYTES } from '@/importers/sizeLimits';
import type { IconComponent } from '@/ui/Icon';

type RefusalDescription = { icon: IconComponent; title: MessageDescriptor; message: MessageDescriptor };

/** A password and an ambiguous date order have their own steps. */
export function describeRefusal(refusal: ImportRefusal): RefusalDescription {
  switch (refusal.reason) {
    case 'unrecognizedFormat':
      return {
        icon: FileQuestionMark,
        title: msg`This file isn’t recognized`,
        message: msg`Check that you chose the right one. A spreadsheet needs a column named “Start” that holds dates such as 2026-12-31.`,
      };
    case 'unsupportedArchive':
      return {
        icon: FileArchive,
        title: msg`This archive can’t be opened here`,
        message: msg`Extract it in your file manager, then choose the JSON or XML file inside.`,
      };
    case 'spreadsheetWorkbook':
      return {
        icon: FileSpreadsheet,
        title: msg`Save this spreadsheet as CSV`,
        message: msg`Open it in your spreadsheet app, save it in the CSV UTF-8 format, then choose that file.`,
      };
    case 'unsupportedEncoding':
      return {
        icon: FileSpreadsheet,
        title: msg`Some letters in this file can’t be read`,
        message: msg`Open it in your spreadsheet app, save it in the CSV UTF-8 format, then choose that file.`,
      };
    case 'emptyFile':
      return {
        icon: FileX,
        title: msg`This file is empty`,
        message: msg`Export or download it again, then choose the new file.`,
      };
    case 'corruptFile':
      return {
        icon: FileX,
        title: msg`This file is incomplete or damaged`,
        message: msg`Export or download it again, then choose the new file.`,
      };
    case 'tooLarge':
      return {
        icon: Weight,
        title: msg`This file is too large`,
        message: msg`The limit is ${MAXIMUM_FILE_GIGABYTES} GB for Apple Health and ${MAXIMUM_DOCUMENT_MEGABYTES} MB for other data, once extracted. Check that you chose the right file.`,
      };
    case 'noCycleData':
      return {
        icon: CalendarX,
        title: msg`No cycle data in this file`,
        message: msg`The file was read, but it has no periods or day logs to import. Check that it comes from the app where you tracked them.`,
      };
    case 'mixedDateOrder': {
      const { dayFirstText, monthFirstText } = refusal;
      return {
        icon: CalendarX,
        title: msg`This file mixes two date formats`,
        message: msg`${dayFirstText} has the day first, but ${monthFirstText} has the month first. Write all dates the same way, then choose the file again.`,
      };
    }
    default:
      return {
        icon: FileX,
        title: msg`This file couldn’t be read`,
        message: msg`Check that it has finished downloading and that this phone has free space, then try again.`,
      };
  }
}
