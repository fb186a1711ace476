export { MessageScreen as default } from '@/features/contact';
