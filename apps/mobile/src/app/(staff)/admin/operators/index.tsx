export { OperatorListScreen as default } from "@/features/operator-accounts/screens/operator-list-screen";
