export { ContactTab } from './ContactTab';
export { MessageScreen } from './MessageScreen';
export { ShareTab } from './ShareTab';
export { useMessageForm } from './useMessageForm';
