/** On a phone the app runs once, so nothing else writes to its storage. */
export const onChangeInOtherTab: (listener: () => void) => void = () => undefined;
