/** A closed page runs nothing, so in a browser alerts come only from the open app's polling. */
export async function setBackgroundPolling(): Promise<void> {}
