/** Only Android has channels. */
export const makeChannels = async () => {};
