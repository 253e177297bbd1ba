/** A new navigator starts from the browser's address, which would bring the same page back. */
export const forgetOpenPage = () => window.history.replaceState(null, '', '/');
