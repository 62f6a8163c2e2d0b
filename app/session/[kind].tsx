export { SessionScreen as default } from "@/lib/features/study/session-screen";
