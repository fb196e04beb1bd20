/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;
