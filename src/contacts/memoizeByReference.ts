/** Computes once per object, so that all screens share what they derive from a contact list. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    const output = outputs.get(input) ?? compute(input);
    outputs.set(input, output);
    return output;
  };
}
