export { JournalLayout as default } from '../../shell/journal-layout';

// A screen that a link opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
