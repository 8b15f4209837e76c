export { SuggestScreen as default } from "@/features/suggestions/screens/suggest-screen";
