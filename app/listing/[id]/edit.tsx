export { EditListingScreen as default } from '@/features/posting';
