export { SellerProfileScreen as default } from '@/features/settings/components/seller-profile-screen'
