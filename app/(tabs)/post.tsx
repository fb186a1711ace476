export { PostScreen as default } from '@/features/posting';
