export { LessonScreen as default } from "@/lib/features/education/lesson-screen";
