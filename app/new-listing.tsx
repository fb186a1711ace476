export { NewListingScreen as default } from '@/features/posting';
