/** Ends the evaluation of one pushed change, which is then listed under `errors`. */
export class Refusal extends Error {
  constructor(status, code, fieldErrors = {}) {
    super(`Refused with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}
