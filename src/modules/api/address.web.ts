/// <reference lib="dom" />

/** Where our server is: it serves this page too. */
export const API_URL = window.location.origin;
