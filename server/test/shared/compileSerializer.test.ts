import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { compileSerializer } from '../../src/shared/http/compileSerializer.js';

const serializePage = compileSerializer({
  schema: z.object({ items: z.array(z.object({ id: z.string() })) }),
});

describe('compileSerializer', () => {
  it('drops the fields that the schema does not name, at every depth', () => {
    const json = serializePage({ items: [{ id: 'a', linkToken: 'secret' }], email: 'secret' });

    expect(json).toBe('{"items":[{"id":"a"}]}');
  });

  it('throws for a response that does not match the schema', () => {
    expect(() => serializePage({ items: [{ id: 1 }] })).toThrow(z.ZodError);
  });
});
