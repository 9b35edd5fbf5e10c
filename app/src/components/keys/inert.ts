/** Props that keep a browser's Tab key out of a view that is covered. React Native's types lack `inert`. */
export const inertIf = (covered: boolean): object => ({inert: covered});
