import type { CourseDraft } from '@/domain/contraception/courseDraft';

import type { CourseFormErrors } from './useCourseForm';

export type CourseFieldsProps = {
  draft: CourseDraft;
  errors: CourseFormErrors;
  onChange: (draft: CourseDraft) => unknown;
};
