export { OperatorConsoleScreen as default } from "@/features/operator/screens/operator-console-screen";
