/** The backend serves the browser build itself. */
export const backendUrl = window.location.origin;
