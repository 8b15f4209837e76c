export { AcceptSuggestionScreen as default } from "@/features/admin/screens/accept-suggestion-screen";
