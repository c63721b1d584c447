/** Returns a function that calls `onChange` only with a value that differs from the previous one. */
export function skipRepeatedValues(onChange, initialValue) {
  let previousValue = initialValue;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  };
}
