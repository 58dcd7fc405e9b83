/** A phone sends nothing further after a touch. */
export const touchEndProps = () => undefined;
