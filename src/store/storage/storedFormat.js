import { z } from 'zod';

export const KEY_PREFIX = 'twoward/';
export const STORAGE_VERSION = 1;
export const ENTRY_ITEM_PREFIX = 'queue/';
// Each decision and each private snapshot is its own item: Android cannot read an item above 2 MB.
export const DECISION_ITEM_PREFIX = 'decision/';
export const SNAPSHOT_ITEM_PREFIX = 'privateSnapshot/';

export function getUserKeyPrefix(uid) {
  return `${KEY_PREFIX}user/${uid}/`;
}

const objectSchema = z.looseObject({});
const agesSchema = z.record(z.string(), z.number());
const createCollectionSchema = (shape) =>
  z.record(z.string(), z.looseObject({ id: z.string(), ...shape }));
const createFilledCollectionSchema = (shape) =>
  createCollectionSchema(shape).refine((records) => Object.keys(records).length > 0);

const ITEM_SCHEMAS = {
  plan: z
    .object({
      household: z.looseObject({ id: z.string(), memberIds: z.array(z.string()) }),
      people: createFilledCollectionSchema({ ownerId: z.string(), birthDate: z.string() }),
      scenarios: createFilledCollectionSchema({ retireAges: agesSchema, claimAges: agesSchema }),
      accounts: createCollectionSchema({ name: z.string(), balance: z.number() }),
      cashFlows: createCollectionSchema({ name: z.string() }),
      invites: createCollectionSchema(),
      partnerSummary: objectSchema.nullable(),
    })
    .nullable(),
  preferences: z.object({
    activeScenarioId: z.string().nullable(),
    draftRetireAges: agesSchema,
    reviewedRecordIds: z.array(z.string()),
    sharingChange: z.enum(['started', 'ended']).nullable().default(null),
  }),
  sync: z.object({ lastSyncedAt: z.number().nullable(), notices: z.array(objectSchema) }),
};

const entryShape = { id: z.string(), sequence: z.number() };
const entrySchema = z.union([
  z.looseObject({
    ...entryShape,
    type: z.literal('call'),
    name: z.string(),
    payload: objectSchema,
  }),
  z.looseObject({
    ...entryShape,
    type: z.enum(['create', 'update', 'delete', 'raiseVisibility', 'logDecision']),
    collectionName: z.enum([
      'household',
      'people',
      'accounts',
      'cashFlows',
      'scenarios',
      'decisions',
    ]),
    recordId: z.string().nullable(),
    fields: objectSchema,
  }),
]);

const SCHEMAS_BY_PREFIX = {
  [ENTRY_ITEM_PREFIX]: entrySchema,
  [DECISION_ITEM_PREFIX]: z.looseObject({ id: z.string(), scenarioSnapshot: objectSchema }),
  [SNAPSHOT_ITEM_PREFIX]: objectSchema.nullable(),
};

export function serializeItem(value) {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Returns the value of the item `name`. Throws if `text` has another version or shape. */
export function parseItem(name, text) {
  const prefix = name.slice(0, name.indexOf('/') + 1);
  const valueSchema = SCHEMAS_BY_PREFIX[prefix] ?? ITEM_SCHEMAS[name];
  const itemSchema = z.object({ version: z.literal(STORAGE_VERSION), value: valueSchema });
  return itemSchema.parse(JSON.parse(text)).value;
}
