export { SuggestionQueueScreen as default } from "@/features/admin/screens/suggestion-queue-screen";
