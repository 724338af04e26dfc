import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { ContraceptionCourse, ContraceptionMethod } from '@/domain/contraception/contraception';
import { type CourseDraft, createCourseDraft, toCourseDraft } from '@/domain/contraception/courseDraft';
import { type CourseError, reviseCourses } from '@/domain/contraception/reviseCourses';
import { useServices } from '@/services/ServicesContext';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { getRevisionChanges } from '@/storage/contraceptionChanges';
import { useRecords } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';

const ERROR_MESSAGES: Record<CourseError['type'], MessageDescriptor> = {
  overlap: msg`These dates overlap another method. Change them here, or in your method history.`,
  endBeforeStart: msg`The day you stopped can’t be before the day you started.`,
  dateBeforeInsertion: msg`The checkup and the replacement must come after the day it was inserted.`,
  checkAfterReplacement: msg`The checkup can’t be after the replacement.`,
};

export type CourseFormErrors = Partial<Record<CourseError['field'], string>>;

type CourseForm = {
  draft: CourseDraft;
  changeDraft: (draft: CourseDraft) => void;
  hasChanges: boolean;
  errors: CourseFormErrors;
  isValid: boolean;
  /** Resolves to true after the commit. */
  saveDraft: () => Promise<boolean>;
};

/** Edits `source` when it is a course, and starts a new course when it is a method. */
export function useCourseForm(source: ContraceptionCourse | ContraceptionMethod): CourseForm {
  const { i18n } = useLingui();
  const { randomSource } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const saveChanges = useSaveChanges();
  const courses = useRecords('contraceptionCourses');
  const events = useRecords('contraceptionEvents');
  // Each save revises the records as they were when the form opened, so a repeated save writes the same result.
  const [baseline] = useState(() => ({ courses, events, successorId: randomSource.createId() }));
  const [initialDraft] = useState(() =>
    typeof source === 'string'
      ? createCourseDraft({ id: randomSource.createId(), method: source, today, timeZone })
      : toCourseDraft(source, today),
  );
  const [draft, setDraft] = useState(initialDraft);
  const result = reviseCourses({ draft, ...baseline });

  return {
    draft,
    changeDraft: setDraft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    errors: result.status === 'invalid' ? { [result.error.field]: i18n._(ERROR_MESSAGES[result.error.type]) } : {},
    isValid: result.status === 'valid',
    saveDraft: async () => result.status === 'valid' && saveChanges(getRevisionChanges(result)),
  };
}
