import type { CourseDraft } from '@/domain/contraception/courseDraft';

export type CourseFieldsProps = { draft: CourseDraft; onChange: (draft: CourseDraft) => unknown };
