export { NewAtmScreen as default } from "@/features/admin/screens/new-atm-screen";
