/** Every selector starts with `aside`, which the app never renders. */
export const PANEL_STYLE_SHEET = `
aside { width: 360px; height: 100%; max-height: 844px; overflow: auto; border-radius: 16px; color: #2A1E26; }
aside, aside button, aside select { font: 13px/18px Figtree_500Medium, system-ui, sans-serif; }
aside section { display: flex; flex-wrap: wrap; gap: 6px; margin-bottom: 8px; padding: 14px; }
aside section { border-radius: 16px; background: #FBF7F4; }
aside h2 { width: 100%; margin: 0 0 2px; font: 16px/20px Fraunces_500Medium, serif; }
aside label { display: flex; justify-content: space-between; align-items: center; width: 100%; }
aside select { width: 184px; padding: 4px; border: 1px solid #CDBFB8; border-radius: 8px; }
aside select { background: #FFFFFF; color: inherit; }
aside button { padding: 6px 12px; border: 0; border-radius: 15px; background: #F2E5EE; color: #6E3A5F; }
aside button:hover { background: #E2B3D3; cursor: pointer; }
aside pre { width: 100%; max-height: 140px; overflow: auto; margin: 0; font-size: 11px; color: #6C5E67; }
`;
