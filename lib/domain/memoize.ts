/** Works each answer out once. Only for a function with few different inputs: it forgets nothing. */
export function memoize<Input, Answer>(compute: (input: Input) => Answer): (input: Input) => Answer {
  const known = new Map<Input, Answer>();
  return (input) => {
    if (!known.has(input)) known.set(input, compute(input));
    return known.get(input)!;
  };
}
