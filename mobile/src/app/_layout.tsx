export { RootLayout as default } from '../shell/root-layout';

// A screen that a link opens has the journal under it, and so a way back.
export const unstable_settings = { anchor: '(journal)' };
