export { AboutLorgScreen as default } from '@/features/more';
