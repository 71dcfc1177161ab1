import { z } from 'zod/mini';
import { CARB_UNITS } from '../domain/carbs';
import type { Draft } from '../domain/editor/draft';
import { CONTEXTS } from '../domain/entry';
import { GLUCOSE_UNITS } from '../domain/glucose';
import type { Sql } from './database';

export interface KeptDraft {
  draft: Draft;
  changedAtMs: number;
}

/** A field that an earlier release did not store has a default. Built only when there is a draft to read. */
function keptDraftSchema(): z.ZodMiniType<KeptDraft> {
  const [number, text, context] = [
    z.nullable(z.number()),
    z.nullable(z.string()),
    z.nullable(z.enum(CONTEXTS)),
  ];
  const instant = z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0)));
  const moment = { atMs: instant, offsetMin: z.number().check(z.gte(-1080), z.lte(1080)) };
  const amount = z.object({ text: z.string(), exact: number });
  const term = z.extend(amount, { meal: z.optional(z.object({ note: z.string(), wroteNote: z.boolean() })) });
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
  return z.object({ draft, changedAtMs: instant });
}

/** Null also where the stored text is no draft. */
export async function readDraft(sql: Sql): Promise<KeptDraft | null> {
  const [row] = await sql.all<{ draft: string; changedAtMs: number }>(
    'SELECT draft, changed_at AS changedAtMs FROM editor_draft WHERE json_valid(draft)',
  );
  return (row && keptDraftSchema().safeParse({ ...row, draft: JSON.parse(row.draft) }).data) ?? null;
}

export async function writeDraft(sql: Sql, kept: KeptDraft | null): Promise<void> {
  if (!kept) return sql.exec('DELETE FROM editor_draft');
  await sql.run('REPLACE INTO editor_draft (id, draft, changed_at) VALUES (1, ?, ?)', [
    JSON.stringify(kept.draft),
    kept.changedAtMs,
  ]);
}
