import { createContext, type ReactNode } from 'react';

/** What the navigator supplies to each route: its presentation, and an app-wide `banner` for the top of the screen. */
export const RouteFrameContext = createContext<{ isModal: boolean; banner?: ReactNode }>({ isModal: false });
