export { CrashScreen as ErrorBoundary, AppFrame as default } from '@/features/shell';

/** Puts the tabs underneath any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
