import type { CourseDraft } from '@/domain/contraception/courseDraft';

export type DraftFieldsProps = { draft: CourseDraft; onChange: (draft: CourseDraft) => unknown };
