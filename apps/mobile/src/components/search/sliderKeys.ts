/** Phones adjust a slider through its accessibility actions; only the web twin reads keys. */
export const sliderKeys = (_moveBy: (steps: number) => void) => ({});
