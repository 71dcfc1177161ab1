import { z } from 'zod/mini';
import { CARB_UNITS } from '../domain/carbs';
import { EDITOR_FIELDS } from '../domain/editor/draft';
import type { UnsavedWork } from '../domain/editor/reducer';
import { CONTEXTS } from '../domain/entry';
import { GLUCOSE_UNITS } from '../domain/glucose';
import type { Sql } from './database';

/** Fields that an earlier release did not store have defaults. A function, so that a start with no draft skips it. */
function unsavedWorkSchema(): z.ZodMiniType<UnsavedWork> {
  const [number, text, context] = [
    z.nullable(z.number()),
    z.nullable(z.string()),
    z.nullable(z.enum(CONTEXTS)),
  ];
  const instant = z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0)));
  const moment = { atMs: instant, offsetMin: z.number().check(z.gte(-1080), z.lte(1080)) };
  const amount = z.object({ text: z.string(), exact: number });
  const term = z.extend(amount, {
    meal: z.optional(
      z.object({ note: z.string(), wroteNote: z.boolean(), isStored: z.optional(z.boolean()) }),
    ),
  });
  const typedTime = z.object({
    text: z.string(),
    half: z.nullable(z.enum(['AM', 'PM'])),
    problem: z.nullable(z.enum(['timeMissing', 'notATime', 'halfMissing'])),
  });
  const diaryNote = z.object({
    ...moment,
    id: z.string(),
    note: z.string(),
    createdAt: z.number(),
    updatedAt: z.number(),
  });
  const entry = z.extend(diaryNote, {
    glucoseMgdl: number,
    context,
    carbsGrams: number,
    insulinUnits: number,
    medicationId: text,
    source: z.enum(['manual', 'health', 'csv']),
  });
  const draft = z.object({
    original: z.nullable(entry),
    secondOriginal: z.prefault(z.nullable(entry), null),
    isSecondOpened: z.prefault(z.boolean(), false),
    originalNote: z.prefault(z.nullable(diaryNote), null),
    units: z.object({
      glucoseUnit: z.enum(GLUCOSE_UNITS),
      carbUnit: z.enum(CARB_UNITS),
      gramsPerBU: z.number(),
    }),
    moment: z.nullable(z.object(moment)),
    presetAtMs: z.prefault(number, null),
    typedTime: z.prefault(z.nullable(typedTime), null),
    glucose: amount,
    pickedContext: context,
    reminderContext: context,
    reminderMedicationId: z.prefault(text, null),
    addedCarbs: z.prefault(z.array(term), []),
    carbs: term,
    insulin: amount,
    secondInsulin: amount,
    medicationIds: z.object({ insulin: text, secondInsulin: text }),
    hasSecondInsulin: z.boolean(),
    note: z.string(),
    presetNote: z.prefault(z.string(), ''),
    addedLines: z.prefault(z.array(z.string()), []),
  });
  const field = z.enum(EDITOR_FIELDS);
  return z.object({
    draft,
    changedAtMs: instant,
    activeField: field,
    fieldBeforeTime: z.prefault(z.nullable(field), null),
  });
}

/** Null also if the stored draft is damaged. */
export async function readDraft(sql: Sql): Promise<UnsavedWork | null> {
  const [row] = await sql.all<{ json: string; changedAtMs: number }>(
    'SELECT draft AS json, changed_at AS changedAtMs FROM editor_draft WHERE json_valid(draft)',
  );
  if (!row) return null;
  const draft = JSON.parse(row.json);
  // Earlier releases did not store the active field.
  const activeField = draft?.activeField ?? (draft?.originalNote ? 'note' : 'glucose');
  return unsavedWorkSchema().safeParse({ ...draft, ...row, draft, activeField }).data ?? null;
}

export async function writeDraft(sql: Sql, work: UnsavedWork | null): Promise<void> {
  if (!work) return sql.exec('DELETE FROM editor_draft');
  const { draft, changedAtMs, activeField, fieldBeforeTime } = work;
  await sql.run('REPLACE INTO editor_draft (id, draft, changed_at) VALUES (1, ?, ?)', [
    JSON.stringify({ ...draft, activeField, fieldBeforeTime }),
    changedAtMs,
  ]);
}
