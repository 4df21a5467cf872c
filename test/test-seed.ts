import { hash } from 'node:crypto';

/** Determines every generated id, and the inputs of the property tests. */
export const TEST_SEED = Number(process.env.TEST_SEED ?? 20270310);

let uuidCount = 0;

/** The ids repeat from run to run but, like random ones, do not sort in order of creation. */
export function createSeededUuid(): string {
  uuidCount += 1;
  const hexDigits = hash('md5', `${TEST_SEED}:${uuidCount}`);
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
