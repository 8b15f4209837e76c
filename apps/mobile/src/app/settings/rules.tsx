export { RulesScreen as default } from "@/features/settings/screens/rules-screen";
