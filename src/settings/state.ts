import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {defineTable} from 'storage/table';
import {z} from 'zod';

/** The app's log as last saved, in one row. Nothing depends on it, so damage raises no warning. */
export const savedLog = defineTable({
  name: 'savedLog',
  version: 1,
  derived: true,
  schema: z
    .object({at: z.number(), serial: z.string().nullable(), text: z.string()})
    .array(),
});

export const reducers = {savedLog: savedLog.reducer};
export const tables = [savedLog];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
