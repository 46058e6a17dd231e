/** A page may not set `Connection`. */
export const CONNECTION_HEADERS: Record<string, string> = {};
