// Predicates for validating values read from storage.

export const isString = (value) => typeof value === "string";
export const isBoolean = (value) => typeof value === "boolean";
export const allowNull = (isValid) => (value) => value === null || isValid(value);
export const matchArray = (isValidItem) => (value) =>
  Array.isArray(value) && value.every(isValidItem);
export const isIdList = matchArray(isString);

/** `shape` maps each required field to its predicate. Other fields are ignored. */
export function matchShape(shape) {
  return (value) => Object.entries(shape).every(([field, isValid]) => isValid(value?.[field]));
}
