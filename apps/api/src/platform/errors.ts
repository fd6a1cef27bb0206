import type { ProblemCode } from '@shop/contract/problem';

/** A refusal that the caller is told about. `extra` becomes further members of the problem document. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly extra: Record<string, unknown>;

  constructor(code: ProblemCode, detail: string, extra: Record<string, unknown> = {}) {
    super(detail);
    this.code = code;
    this.extra = extra;
  }
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `There is no such ${what}.`);
}

export function invalidFields(...fields: { path: string; message: string }[]): Refusal {
  const detail = fields.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  return new Refusal('invalid_input', detail, { fields });
}

/** Something that the operator must put right. The command prints its message without a stack. */
export class SetupError extends Error {}
