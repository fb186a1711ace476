export { PetSearchScreen as default } from '@/features/search';
