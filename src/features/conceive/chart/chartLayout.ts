/** Fixed plot margins, so that the sign rows and the touch targets line up with the plot's days. */
export const PLOT_MARGINS = { left: 34, right: 4, top: 10, bottom: 26 };
export const PLOT_HEIGHT = 200;
