export { PartyScreen as default } from '@/features/dues/components/party-screen'
