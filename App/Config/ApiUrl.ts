declare const process: {env: {TAP70_API_URL: string}};

/** The server of a release build, without a trailing slash. Babel checks and inlines the variable. */
export const API_URL = process.env.TAP70_API_URL.replace(/\/+$/, '');
