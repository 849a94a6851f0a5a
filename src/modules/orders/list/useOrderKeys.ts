/** Keys are for a browser. On phones and tablets the system moves focus among the cards. */
export function useOrderKeys(_onEscape: () => void): string | null {
  return null;
}
