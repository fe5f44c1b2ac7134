import type { Inputs } from './inputs';
import type { Reference } from './reference';

/** One thing that can happen to a book. */
export interface Step {
  name: string;
  kind: 'command' | 'query' | 'event';
  /** Makes up the input. Undefined means that the step cannot happen yet. */
  draw(any: Inputs, shop): unknown;
  run(shop, input): Promise<unknown>;
  /** Does the same to the reference. Whatever it returns must be the answer of `run` too. */
  model(ref: Reference, input): unknown;
}

export const noInput = () => null;
export const noChange = () => undefined;

export const command = (operation, draw: Step['draw'], model: Step['model']): Step => ({
  name: operation.name,
  kind: 'command',
  draw,
  model,
  async run({ book, system, undos }, input) {
    const { value, undo } = await book.write(operation, input);
    if (undo) undos.push({ undo, madeAt: system.now() });
    return value;
  },
});

/** `part` picks what the model predicts. With no model, a query must only answer and change nothing. */
export const query = (
  operation,
  draw: Step['draw'] = noInput,
  model: Step['model'] = noChange,
  part = (answer) => answer,
): Step => ({
  name: operation.name,
  kind: 'query',
  draw,
  model,
  run: async ({ book }, input) => part(await book.read(operation, input)),
});
