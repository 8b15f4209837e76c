export { AdminHomeScreen as default } from "@/features/admin/screens/admin-home-screen";
