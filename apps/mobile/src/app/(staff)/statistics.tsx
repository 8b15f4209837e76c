export { StatisticsScreen as default } from "@/features/statistics/screens/statistics-screen";
