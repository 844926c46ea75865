/** A browser has no background tasks. The position watcher covers it while the page is open. */
export function defineFenceTask() {}
