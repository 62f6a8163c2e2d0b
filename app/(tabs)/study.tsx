export { StudyScreen as default } from "@/lib/features/study/study-screen";
