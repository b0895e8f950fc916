import * as fc from 'fast-check';

export const seedArbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });

/** Takes the arguments of `fc.property`. The seed is fixed, so every run checks the same inputs. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 1, numRuns: 200 });
}
