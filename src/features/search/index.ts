export { PetSearchScreen } from './PetSearchScreen';
