/** iOS would keep an idle connection, which stalls a download from a device that takes only one. */
export const CONNECTION_HEADERS: Record<string, string> = {Connection: 'close'};
