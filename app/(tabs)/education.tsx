export { EducationScreen as default } from "@/lib/features/education/education-screen";
