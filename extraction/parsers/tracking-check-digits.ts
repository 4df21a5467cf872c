function computeWeightedSum(digits: string, weights: number[]): number {
  return [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * weights[index % weights.length],
    0,
  );
}

/** UPU S10, the format of international post: "RR123456785GB". */
export function hasS10CheckDigit(trackingNumber: string): boolean {
  const remainder = computeWeightedSum(trackingNumber.slice(2, 10), [8, 6, 4, 2, 3, 5, 9, 7]) % 11;
  return Number(trackingNumber[10]) === (remainder === 0 ? 5 : (11 - remainder) % 10);
}

export function hasUpsCheckDigit(trackingNumber: string): boolean {
  // A letter counts as the last digit of its position, starting from A = 2.
  const digits = trackingNumber
    .slice(2)
    .replace(/[A-Z]/g, (letter) => String((letter.charCodeAt(0) - 63) % 10));
  return (computeWeightedSum(digits.slice(0, -1), [1, 2]) + Number(digits.at(-1))) % 10 === 0;
}

/** GS1 modulo 10. */
export function hasGs1CheckDigit(digits: string): boolean {
  return computeWeightedSum(digits, digits.length % 2 === 0 ? [3, 1] : [1, 3]) % 10 === 0;
}

export function hasFedExCheckDigit(digits: string): boolean {
  return (computeWeightedSum(digits.slice(0, -1), [3, 1, 7]) % 11) % 10 === Number(digits.at(-1));
}

export function hasModulo7CheckDigit(digits: string): boolean {
  return Number(digits.slice(0, -1)) % 7 === Number(digits.at(-1));
}

/** The number follows "420" and a ZIP code of five or nine digits. */
export function hasRoutedUspsCheckDigit(digits: string): boolean {
  return [8, 12].some((index) => digits[index] === '9' && hasGs1CheckDigit(digits.slice(index)));
}

/** ISO 7064 MOD 37,36. */
export function hasIso7064CheckCharacter(text: string): boolean {
  const addCharacter = (sum: number, character: string): number =>
    (((2 * sum) % 37) + parseInt(character, 36)) % 36 || 36;
  return [...text].reduce(addCharacter, 18) === 1;
}
