import { inspect } from 'node:util';

export function assertNoViolations(invariant: string, violations: unknown[]): void {
  if (violations.length > 0) {
    throw new Error(`Invariant "${invariant}" is violated by ${inspect(violations.slice(0, 3))}`);
  }
}
