/** The sum of the weights of those `[weight, test]` rows whose test holds for the arguments. */
export function weigh(signs, ...subject) {
  return signs.reduce(
    (total, [weight, holds]) => (holds(...subject) ? total + weight : total),
    0,
  );
}
