import { configureStore } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persisted } from './persisted';
import { openStore } from '../testing/openStore';

function release<State>(initial: State, options: Parameters<typeof persisted<State>>[1]) {
  const reducer = persisted({ name: 'trip', reducer: (state = initial) => state }, options);
  return openStore(
    configureStore({ reducer, middleware: (all) => all({ serializableCheck: false }) }),
  );
}

const first = { version: 1, schema: z.object({ hours: z.number(), name: z.string() }) };
const second = {
  version: 2,
  upgrades: {
    2: ({ hours, name }: Record<string, unknown>) => ({ name, wait: Number(hours) * 60 }),
  },
  schema: z.object({ wait: z.number(), name: z.string() }),
};
const third = {
  ...second,
  version: 3,
  upgrades: {
    ...second.upgrades,
    3: (older: Record<string, unknown>) => ({ ...older, wait: Number(older.wait) * 60 }),
  },
};
const blank = { wait: 0, name: '' };

test.each([[[third]], [[second, third]], [[second, second, third, third]]])(
  'each upgrade runs once and in order, whichever releases were installed (%#)',
  async (installed) => {
    await release({ hours: 2, name: 'Sunday' }, first);
    let state;
    for (const options of installed) state = await release(blank, options);
    expect(state).toMatchObject({ wait: 7200, name: 'Sunday' });
  },
);

test('a new key or a damaged one starts afresh without costing the others', async () => {
  await release({ hours: 'two' as never, name: 'Sunday' }, first);
  const schema = first.schema.extend({ stops: z.array(z.string()) });
  const state = await release({ hours: 0, name: '', stops: ['Katz'] }, { version: 1, schema });
  expect(state).toMatchObject({ hours: 0, name: 'Sunday', stops: ['Katz'] });
});
