import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { configApi } from '../../api/config';
import {
  lineAnswered,
  linePushed,
  lineRemoved,
  linesListed,
  viewportLoaded,
} from '../../api/signals';
import { gapFound } from '../connection/connection';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import {
  forget,
  type LineTable,
  mergeLine,
  putLine,
  putPin,
  putViewport,
  removeLine,
  worthStoring,
} from './lineTable';
import { storedLinesSchema, takeInSavedLines } from './storedLines';

const initialState: LineTable = {
  cache: { byId: {}, offMap: {}, redirects: {}, loadedAt: null, demo: false },
  details: {},
  cooldowns: {},
  heardAt: {},
  named: {},
  isMapCurrent: false,
};

/** Works on a plain copy, because Immer would wrap each of a thousand pins in a proxy. */
function inBulk(table: LineTable, change: (copy: LineTable) => void): LineTable {
  const { cache, details, heardAt, named, ...rest } = current(table);
  const copy = {
    ...rest,
    cache: { ...cache, byId: { ...cache.byId }, offMap: { ...cache.offMap } },
    details: { ...details },
    heardAt: { ...heardAt },
    named: { ...named },
  };
  change(copy);
  return copy;
}

const slice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    /** At launch, the lines that the rest of the stored state names. Other redirects can go. */
    linesNamed({ cache, named }, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) named[id] = named[cache.redirects[id] ?? id] = true;
      for (const id of Object.keys(cache.redirects)) {
        if (!named[id]) Reflect.deleteProperty(cache.redirects, id);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(viewportLoaded, (table, { payload }) =>
        inBulk(table, (copy) => putViewport(copy, payload)),
      )
      .addCase(linesListed, (table, { payload: { lines, goneIds, ...timing } }) =>
        inBulk(table, (copy) => {
          for (const id of goneIds) removeLine(copy, id, timing);
          for (const pin of lines) {
            putPin(copy, pin, timing);
            copy.named[pin.id] = true;
          }
        }),
      )
      .addCase(lineAnswered, (table, { payload: { line, ...timing } }) =>
        putLine(table, line, timing),
      )
      .addCase(linePushed, (table, { payload: { line, at, heardAt } }) => {
        putLine(table, line, { heardAt });
        if (table.isMapCurrent) table.cache.loadedAt = at;
      })
      .addCase(lineRemoved, (table, { payload: { id, intoId, heardAt } }) =>
        intoId ? mergeLine(table, id, intoId, heardAt) : removeLine(table, id, { heardAt }),
      )
      .addCase(gapFound, (table) => {
        table.isMapCurrent = false;
      })
      // Details say which reports are the user's, and only its owner may see a hidden line.
      .addCase(signedOut, (table) => {
        for (const pin of Object.values(table.cache.byId)) {
          if (pin.status === 'hidden') forget(table, pin.id);
        }
        Object.assign(table, { details: {}, cooldowns: {}, named: {} });
      })
      // Sample and real lines never mix, though a demo and a real server can share an address.
      .addMatcher(configApi.endpoints.getConfig.matchFulfilled, (table, { payload: { demo } }) => {
        if (demo === table.cache.demo) return;
        table.cache.demo = demo;
        for (const id of Object.keys(table.cache.byId)) if (!table.heardAt[id]) forget(table, id);
      }),
});

export const linesReducer = persisted(slice, {
  version: 2,
  upgrades: { 2: takeInSavedLines },
  schema: z.object({ cache: storedLinesSchema }),
  trim: worthStoring,
  // The stored pins are large, so writes are spaced out. They are also written when the app leaves
  // the foreground.
  throttleMs: 3000,
});
export const { linesNamed } = slice.actions;
