/** Tabs share one storage. The listener stays for the life of the page. */
export function onChangeInOtherTab(listener: () => void): void {
  window.addEventListener("storage", listener);
  // A page that the Back button revives has missed the events of its absence.
  window.addEventListener("pageshow", ({ persisted }) => persisted && listener());
}
