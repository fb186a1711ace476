export { announceFailure, announceReadFailure } from './announceFailure';
export { LoadFailure } from './LoadFailure';
export { OfflineNote } from './OfflineNote';
