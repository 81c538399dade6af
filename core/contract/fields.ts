import * as z from 'zod';
import type { Bbox } from '../rules/geo';
import { cleanText, isReadable, textLength } from '../rules/text';
import { LIMITS } from './limits';

interface Length {
  min: number;
  max: number;
}

export const idSchema = z.guid('That is not a valid id').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response. */
export const timeSchema = z.iso.datetime({ offset: true });

const isThisCentury = (text: string): boolean => text.startsWith('20');

/** A time in a request. */
export const timeInputSchema = z.iso
  .datetime({ offset: true, error: 'Give a date and time with its UTC offset' })
  .refine(isThisCentury, 'That date is out of range');

export const daySchema = z.iso
  .date('Give a date as YYYY-MM-DD')
  .refine(isThisCentury, 'That date is out of range');

export const latSchema = z.number('Give a latitude from -90 to 90').min(-90).max(90);
export const lonSchema = z.number('Give a longitude from -180 to 180').min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lon: lonSchema });

/** Unlike `Number`, reads a blank query value as invalid and not as zero. */
export function queryNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}

const BBOX_MESSAGE = 'Give the box as west,south,east,north';
const edgeSchema = z.number(BBOX_MESSAGE);

// Edges are not limited to the globe: a map zoomed far out reports longitudes past 180.
export const bboxSchema: z.ZodType<Bbox, Bbox> = z
  .tuple([edgeSchema, edgeSchema, edgeSchema, edgeSchema], BBOX_MESSAGE)
  .refine((box) => box[0] <= box[2] && box[1] <= box[3], BBOX_MESSAGE)
  .refine((box) => box[1] >= -90 && box[3] <= 90, BBOX_MESSAGE);

export const bboxQuerySchema = z.string(BBOX_MESSAGE).transform((text, context) => {
  const box = bboxSchema.safeParse(text.split(',').map(queryNumber));
  if (!box.success) context.addIssue(BBOX_MESSAGE);
  return box.data ?? z.NEVER;
});

export const cursorQuerySchema = z.object({ cursor: z.string().max(300).optional() });

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z.int(`Enter a whole number from ${min} to ${max}`).min(min).max(max);
}

export const editedVersionSchema = wholeNumber(0, 2 ** 31 - 1).describe(
  'The version this edit was made from',
);

export const minutesSchema = wholeNumber(0, LIMITS.waitMin);

export function userText({ min, max }: Length): z.ZodString {
  const tooShort = min > 1 ? `Use at least ${min} characters` : 'Write something first';
  return z
    .string(tooShort)
    .overwrite(cleanText)
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `Use at most ${max} characters`)
    .refine((text) => text === '' || isReadable(text), 'Use visible characters only')
    .meta({ minLength: min, maxLength: max });
}

/** A name or title: line breaks and runs of spaces become one space. */
export function singleLineText(length: Length): z.ZodType<string, string> {
  return z
    .string('Fill this in')
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .meta({ minLength: length.min, maxLength: length.max })
    .pipe(userText(length));
}

type OptionalText = z.ZodOptional<z.ZodType<string | null, string | null>>;

/** Left out means unchanged; empty or null means none. */
export function optionalText(length: Length): OptionalText {
  return userText(length)
    .nullable()
    .transform((text) => text || null)
    .optional();
}
