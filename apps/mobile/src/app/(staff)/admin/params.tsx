export { ParamsScreen as default } from "@/features/admin/screens/params-screen";
