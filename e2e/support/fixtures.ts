import { test as base, expect } from '@playwright/test';

/** Fails any test during which the app throws an uncaught error. */
export const test = base.extend({
  context: async ({ context }, provide) => {
    const errors: Error[] = [];
    context.on('weberror', webError => errors.push(webError.error()));
    await provide(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
