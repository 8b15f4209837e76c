export { EditAtmScreen as default } from "@/features/admin/screens/edit-atm-screen";
