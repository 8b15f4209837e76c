export { NewOperatorScreen as default } from "@/features/operator-accounts/screens/new-operator-screen";
