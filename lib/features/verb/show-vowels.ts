import { createContext } from "react";

/** Whether the open card shows vowel marks. It starts from Settings, and does not change them. */
export const ShowVowelsContext = createContext(true);
