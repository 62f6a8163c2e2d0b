/** What the phone tells the app under Jest. Set it before `renderApp`. */
export const phone = { language: "en" };

export function resetPhone() {
  phone.language = "en";
}
