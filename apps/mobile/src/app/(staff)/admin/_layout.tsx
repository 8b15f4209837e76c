export { AdminLayout as default } from "@/features/auth/screens/staff-layout";
