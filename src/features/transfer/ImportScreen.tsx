import type { ReactElement } from 'react';

import { DateOrderStep } from './DateOrderStep';
import { InstructionsStep } from './InstructionsStep';
import { PasswordStep } from './PasswordStep';
import { PreviewStep } from './PreviewStep';
import { ReadingStep } from './ReadingStep';
import { RefusalStep } from './RefusalStep';
import { useFileImport } from './useFileImport';

/** The steps share one route, because a parsed history is too large and too private for route parameters. */
export function ImportScreen(): ReactElement {
  const { state, progressPercent, answers, pickFile, submitAnswers, discardFile } = useFileImport();
  switch (state.status) {
    case 'idle':
    case 'picking':
      return <InstructionsStep isPicking={state.status === 'picking'} onPickFile={pickFile} />;
    case 'reading':
      return <ReadingStep progressPercent={progressPercent} onCancel={discardFile} />;
    case 'parsed':
      return <PreviewStep history={state.history} onPickFile={pickFile} />;
  }
  switch (state.refusal.reason) {
    case 'passwordRequired':
    case 'wrongPassword':
      return (
        <PasswordStep
          rejectedPassword={answers.password}
          onSubmit={(password) => submitAnswers({ password })}
          onCancel={discardFile}
        />
      );
    case 'ambiguousDateOrder':
      return (
        <DateOrderStep
          example={state.refusal.example}
          onSubmit={(dateOrder) => submitAnswers({ dateOrder })}
          onCancel={discardFile}
        />
      );
    default:
      return <RefusalStep refusal={state.refusal} onPickFile={pickFile} onShowInstructions={discardFile} />;
  }
}
