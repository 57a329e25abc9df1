export { SupportChatScreen as default } from '@/components/support/support-chat-screen';
