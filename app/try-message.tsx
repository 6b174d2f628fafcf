export { TryMessageScreen as default } from '@/components/try-message/try-message-screen';
