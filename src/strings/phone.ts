/** Texts that the phone's own settings show. */
export const phone = {alertChannel: 'Device alerts'};
