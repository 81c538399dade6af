import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import * as z from 'zod';
import { persisted } from './persisted';

/** Loads what the device holds, and writes it back as the app would. */
async function open<Opened extends Store>(store: Opened) {
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });
  await persistor.flush();
  return store.getState() as ReturnType<Opened['getState']>;
}

function release<State>(initial: State, options: Parameters<typeof persisted<State>>[1]) {
  const reducer = persisted({ name: 'trip', reducer: (state = initial) => state }, options);
  return open(configureStore({ reducer, middleware: (all) => all({ serializableCheck: false }) }));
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
