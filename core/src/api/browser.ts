/** Where the server serves the app to a browser. No route of the API begins with it. */
export const APP_PATH = '/app/';

/** These lead there. */
export const PATHS_TO_APP = ['/', '/app'];

/** Sent with a sign-in, it has the refresh token kept in a cookie. Only the server's own pages may send it. */
export const COOKIE_SESSION_HEADER = 'stockslip-cookie-session';
