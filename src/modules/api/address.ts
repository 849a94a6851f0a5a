// Babel puts the value in when the phone bundle is made.
declare const process: { env: { API_URL: string } };

/** Where our server is, without a trailing slash. */
export const API_URL = process.env.API_URL;
