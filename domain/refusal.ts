export type FieldErrors = Record<string, string>;

/** A "no" whose message is fit to show to staff. The server sends it as `{code, message, fields}`. */
export class Refusal extends Error {
  readonly code: string;
  readonly status: number;
  readonly fields?: FieldErrors;

  constructor(code: string, message: string, status = 409, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export const notFound = (what: string) => new Refusal('not_found', `${what} not found`, 404);

export function badInput(fields: FieldErrors): Refusal {
  const [field, problem] = Object.entries(fields)[0] ?? ['body', 'Not valid'];
  return new Refusal('bad_input', `${field}: ${problem}`, 400, fields);
}
