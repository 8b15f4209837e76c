export { BanksScreen as default } from "@/features/banks/screens/banks-screen";
