export { useDraftStore } from './drafts';
export { EditListingScreen } from './EditListingScreen';
export { NewListingScreen } from './NewListingScreen';
export { reflectDeleted } from './ownListings';
export { PostScreen } from './PostScreen';
export { useReturnToInterruptedForm } from './useReturnToInterruptedForm';
