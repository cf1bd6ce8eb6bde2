import { invalid } from '../errors.js';

/** The input as its schema cleans it, or a refusal that names the first thing wrong. */
export function validate(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue.message, { field: issue.path.join('.') });
}
