/** A phone keeps no address, so a new navigator already starts afresh. */
export const forgetOpenPage = () => undefined;
