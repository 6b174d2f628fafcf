export { ExcludedChatsScreen as default } from '@/components/settings/excluded-chats-screen';
