/** Serves the production export of the dev entry point. */
export const PREVIEW_PORT = 4173;
/** Serves `npm run dev`. */
export const DEV_SERVER_PORT = 4174;
