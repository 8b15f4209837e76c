export { AtmDetailScreen as default } from "@/features/atm-detail/screens/atm-detail-screen";
