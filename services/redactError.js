const CODE_PATTERN = /^[A-Za-z_]{1,60}$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+|\(native\))\)?$/;

/**
 * Returns an error with the type, code, HTTP status and stack frames of `thrownValue`. The message is left out: that of
 * a library or the engine can quote any value, such as a name in a failed SQL statement.
 */
export function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) return new Error(`A value of type ${typeof thrownValue} was thrown`);

  const { name, code, status, message, stack = "" } = thrownValue;
  const labels = [name, code].filter((label) => typeof label === "string" && CODE_PATTERN.test(label));
  const redactedError = new Error([...labels, ...(Number.isInteger(status) ? [status] : [])].join(" "));
  // The stack begins with the message, and a line of a message can look like a frame.
  const messageLines = String(message).split("\n");
  const frames = stack.split("\n").filter((line) => STACK_FRAME_PATTERN.test(line) && !messageLines.includes(line));
  redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join("\n");
  return redactedError;
}
