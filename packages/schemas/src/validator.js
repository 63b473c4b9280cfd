import Ajv from 'ajv';

let ajv;

/**
 * Returns a function that gives the first Ajv error for a value, or null if it matches `schema`.
 * The schema is compiled on the first call, which keeps compilation out of the app's launch.
 */
export function createValidator(schema) {
  let validate;
  return function findError(value) {
    ajv ??= new Ajv({ allowUnionTypes: true, meta: false, validateSchema: false });
    validate ??= ajv.compile(schema);
    return validate(value) ? null : validate.errors[0];
  };
}
