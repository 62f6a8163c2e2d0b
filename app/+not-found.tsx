export { NotFoundScreen as default } from "@/lib/features/shell/not-found-screen";
