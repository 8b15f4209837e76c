export { OperatorAtmScreen as default } from "@/features/operator/screens/operator-atm-screen";
