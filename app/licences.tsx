export { LicencesScreen as default } from "@/lib/features/licences/licences-screen";
