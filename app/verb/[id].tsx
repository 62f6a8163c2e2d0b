export { VerbScreen as default } from "@/lib/features/verb/verb-screen";
