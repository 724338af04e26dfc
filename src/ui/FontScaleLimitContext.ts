import { createContext } from 'react';

import { MAXIMUM_FONT_SCALE } from './theme/metrics';

/** The limit on system text scaling for a subtree, such as a picture or a banner that does not scroll. */
export const FontScaleLimitContext = createContext(MAXIMUM_FONT_SCALE);
