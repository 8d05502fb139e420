import fc from 'fast-check';

import type { Simulation } from '../Simulation';

/** Applies one event to both the app and the model. */
export interface Step {
  run: (simulation: Simulation) => Promise<void>;
  description: string;
}

export function defineStep<Input>(
  name: string,
  arbitraries: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> },
  run: (simulation: Simulation, input: Input) => Promise<void>,
): fc.Arbitrary<Step> {
  return fc.record(arbitraries).map(input => ({
    run: simulation => run(simulation, input as Input),
    description: `${name} ${JSON.stringify(input)}`,
    // These keep fast-check's counterexample, and a step that contains others, to the step names.
    toString: () => name,
    toJSON: () => name,
  }));
}

/** Favors 0, so that consecutive steps often act on the same item. */
export const indexArbitrary = fc.oneof(fc.constant(0), fc.nat(2), fc.nat(9));

/** Returns `undefined` for an empty list, in which case the step does nothing. */
export function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}
