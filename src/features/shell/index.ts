export { AppFrame } from './AppFrame';
export { CrashScreen } from './CrashScreen';
export { MainTabs } from './MainTabs';
export { UnknownLinkScreen } from './UnknownLinkScreen';
