import type { LocalDate } from '@/domain/dates/localDate';
import { addNamedSymptom } from '@/importers/commonValues';
import type { HistoryBuilder } from '@/importers/HistoryBuilder';
import { humanizeIdentifier } from '@/importers/keywords';

import { findClueCategory } from './clueCategories';

/** Some options repeat their category, as `acne_skin` and `low_energy` do. */
function removeCategorySuffix(option: string, categoryName: string): string {
  const suffix = `_${categoryName}`;
  return option.endsWith(suffix) ? option.slice(0, -suffix.length) : option;
}

export function addClueOption(
  builder: HistoryBuilder,
  date: LocalDate,
  categoryName: string,
  optionText: string,
): void {
  const category = findClueCategory(categoryName);
  if (!category) {
    return builder.skipValue('unsupportedType', humanizeIdentifier(categoryName));
  }
  if (optionText.trim() === '') {
    return builder.skipValue('invalidValue');
  }
  const option = removeCategorySuffix(optionText, categoryName);
  const values = category.findValues(option);
  if (values) {
    return builder.addValues(date, values);
  }
  switch (category.unknownOptionPolicy) {
    case 'customSymptom':
      // An option such as `leg` or `dry` is meaningless without its category.
      return addNamedSymptom(builder, date, humanizeIdentifier(`${categoryName}: ${option}`));
    case 'tag':
      return addNamedSymptom(builder, date, optionText);
    case 'medication':
      return builder.addValues(date, { medicationName: humanizeIdentifier(optionText) });
    case 'invalid':
      return builder.skipValue('invalidValue', optionText);
    case 'unsupported':
      return builder.skipValue('unsupportedType', humanizeIdentifier(optionText));
  }
}
