export { TabsLayout as default } from "@/lib/features/shell/tabs-layout";
