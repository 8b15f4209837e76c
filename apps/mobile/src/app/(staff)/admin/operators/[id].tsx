export { OperatorAccountScreen as default } from "@/features/operator-accounts/screens/operator-account-screen";
