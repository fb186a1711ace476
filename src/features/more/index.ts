export { AboutLorgScreen } from './AboutLorgScreen';
export { FeedbackScreen } from './FeedbackScreen';
export { MoreScreen } from './MoreScreen';
