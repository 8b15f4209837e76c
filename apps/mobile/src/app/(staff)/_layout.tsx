export { StaffLayout as default } from "@/features/auth/screens/staff-layout";
