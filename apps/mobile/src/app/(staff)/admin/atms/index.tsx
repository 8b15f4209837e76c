export { AtmListScreen as default } from "@/features/admin/screens/atm-list-screen";
