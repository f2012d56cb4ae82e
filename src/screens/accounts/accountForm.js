import { z } from 'zod';

import {
  ACCOUNT_DEFAULTS,
  ACCOUNT_TYPES,
  JOINT_ACCOUNT_TYPES,
  MAX_LENGTHS,
  RANGES,
} from '../../../functions/shared/limits';
import { isVisibilityLowered, VISIBILITY_LEVELS } from '../../../functions/shared/visibility';
import { i18n } from '../../i18n';
import {
  createAmountSchema,
  createChoiceSchema,
  createPercentSchema,
  createTextSchema,
} from '../../utils/fieldSchemas';
import { createHolderSchema, decodeHolderId, encodeHolderId } from '../../utils/holderField';

const DRAFT_ID = 'draft';

/** Returns the form values of `account`, or those of a new account if it is null. */
export function getAccountValues(account, { personId, defaultReturnPct }) {
  return {
    name: account?.name ?? '',
    type: account?.type ?? null,
    holderId: account ? encodeHolderId(account.holderId) : personId,
    balance: account?.balance ?? null,
    // An optional amount of 0 is shown as a blank field.
    annualContribution: account?.annualContribution || null,
    matchPct: account?.matchPct || null,
    returnPct: account?.returnPct ?? defaultReturnPct,
    costBasis: account?.costBasis ?? null,
    contributionBasis: account?.contributionBasis || null,
    visibility: account?.visibility ?? ACCOUNT_DEFAULTS.visibility,
  };
}

/** A field that the account's type hides outputs its default, whatever was typed into it. */
export function createAccountSchema({ type }, { people, defaultReturnPct }) {
  const createTypeField = (field, fieldType, createSchema) =>
    type === fieldType
      ? createSchema({ emptyValue: ACCOUNT_DEFAULTS[field] })
      : z.unknown().transform(() => ACCOUNT_DEFAULTS[field]);

  return z.object({
    name: createTextSchema(MAX_LENGTHS.accountName, {
      requiredMessage: i18n.t('accounts:fields.nameRequired'),
    }),
    type: createChoiceSchema(ACCOUNT_TYPES, {
      requiredMessage: i18n.t('accounts:fields.typeRequired'),
    }),
    holderId: createHolderSchema(people, { isJointAllowed: JOINT_ACCOUNT_TYPES.includes(type) }),
    balance: createAmountSchema(),
    annualContribution: createAmountSchema({ emptyValue: ACCOUNT_DEFAULTS.annualContribution }),
    returnPct: createPercentSchema(RANGES.returnPct, { emptyValue: defaultReturnPct }),
    matchPct: createTypeField('matchPct', 'k401', (options) =>
      createPercentSchema(RANGES.sharePct, options),
    ),
    costBasis: createTypeField('costBasis', 'taxable', createAmountSchema),
    contributionBasis: createTypeField('contributionBasis', 'rothIra', createAmountSchema),
    visibility: createChoiceSchema(VISIBILITY_LEVELS),
  });
}

/**
 * Returns the account that the unvalidated form `values` describe, for the preview. Its visibility
 * is never below that of the stored `account`, which another device may have raised.
 */
export function createDraftAccount(values, { account, defaultReturnPct }) {
  const getNumber = (field, fallback) =>
    typeof values[field] === 'number' ? values[field] : fallback;
  const isBelowSaved = account && isVisibilityLowered(account.visibility, values.visibility);

  return {
    id: account?.id ?? DRAFT_ID,
    name: values.name.trim() || i18n.t('accounts:visibility.unnamedAccount'),
    type: values.type ?? 'other',
    holderId: decodeHolderId(values.holderId),
    balance: getNumber('balance', 0),
    annualContribution: getNumber('annualContribution', 0),
    returnPct: getNumber('returnPct', defaultReturnPct),
    visibility: isBelowSaved ? account.visibility : values.visibility,
  };
}
