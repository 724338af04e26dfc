import type { ReactElement } from 'react';

import { useProfile } from '@/storage/readHooks';

import { ConceiveHome } from './ConceiveHome';
import { CycleHome } from './CycleHome';
import { PerimenopauseHome } from './PerimenopauseHome';
import { PostpartumHome } from './PostpartumHome';
import { PregnancyHome } from './PregnancyHome';

export function HomeScreen(): ReactElement {
  switch (useProfile().mode) {
    case 'cycle':
      return <CycleHome />;
    case 'conceive':
      return <ConceiveHome />;
    case 'pregnancy':
      return <PregnancyHome />;
    case 'postpartum':
      return <PostpartumHome />;
    case 'perimenopause':
      return <PerimenopauseHome />;
  }
}
