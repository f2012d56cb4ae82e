import { ACCOUNT_DEFAULTS } from '../../../functions/shared/limits';
import {
  accountSchema,
  assumptionsSchema,
  cashFlowSchema,
  personSchema,
} from '../../../functions/shared/schemas';
import { isVisibilityLowered } from '../../../functions/shared/visibility';
import { selectHousehold, selectIsSharing, selectPartnerId } from '../selectors/householdSelectors';
import { selectAccountById, selectRecordsToReview } from '../selectors/recordSelectors';
import { markRecordsReviewed } from '../slices/preferencesSlice';
import {
  createRecord,
  createRefusal,
  deleteRecord,
  enqueue,
  findOwnRecord,
  updateRecord,
} from './enqueue';

const accountEditSchema = accountSchema.omit({ visibility: true });
const CASH_FLOW_DEFAULTS = { endYear: null, survivorPct: 0 };

// A record that is put in the partner's name while sharing needs no review.
const saveHeldRecord =
  ({ id: recordId, ...values }, options) =>
  (dispatch, getState) => {
    const saveRecord = recordId ? updateRecord : createRecord;
    const outcome = dispatch(saveRecord({ ...options, recordId, values }));
    const recordsToReview = selectRecordsToReview(getState())[options.collectionName];
    if (selectIsSharing(getState()) && recordsToReview.some(({ id }) => id === outcome.id)) {
      dispatch(markRecordsReviewed([outcome.id]));
    }
    return outcome;
  };

export const raiseVisibility =
  ({ id, visibility }) =>
  (dispatch, getState) => {
    const { record, refusal } = findOwnRecord(getState(), 'accounts', id);
    if (refusal) return { refusal };
    if (isVisibilityLowered(record.visibility, visibility)) {
      return createRefusal('visibilityLowered');
    }
    if (visibility !== record.visibility) {
      dispatch(
        enqueue({
          type: 'raiseVisibility',
          collectionName: 'accounts',
          recordId: id,
          label: record.name,
          fields: { visibility },
          partnerId: selectPartnerId(getState()),
        }),
      );
    }
    return { id };
  };

// An account is created private and raised by a second entry, which is dropped if the partner
// changes before it is sent. A `visibility` that is not above the account's own is ignored, since
// another device may have raised it while the editor was open.
export const saveAccount =
  ({ visibility, ...values }) =>
  (dispatch, getState) => {
    const outcome = dispatch(
      saveHeldRecord(values, {
        collectionName: 'accounts',
        schema: accountEditSchema,
        defaults: { ...ACCOUNT_DEFAULTS, returnPct: selectHousehold(getState()).defaultReturnPct },
        extraFields: { visibility: 'private' },
      }),
    );
    const account = selectAccountById(getState(), outcome.id);
    if (account && visibility && isVisibilityLowered(visibility, account.visibility)) {
      dispatch(raiseVisibility({ id: account.id, visibility }));
    }
    return outcome;
  };

export const deleteAccount = (id) => deleteRecord('accounts', id);

export const saveCashFlow = (values) =>
  saveHeldRecord(values, {
    collectionName: 'cashFlows',
    schema: cashFlowSchema,
    defaults: CASH_FLOW_DEFAULTS,
  });

export const deleteCashFlow = (id) => deleteRecord('cashFlows', id);

export const savePerson = ({ id, ...values }) =>
  updateRecord({ collectionName: 'people', recordId: id, schema: personSchema, values });

// The server resets filingStatus when the number of people changes, so an edit that leaves it
// unchanged must not carry the earlier value.
export const saveAssumptions = (values) => (dispatch, getState) => {
  const { filingStatus } = selectHousehold(getState());
  const isStatusChanged = (values.filingStatus ?? filingStatus) !== filingStatus;
  const schema = isStatusChanged
    ? assumptionsSchema
    : assumptionsSchema.omit({ filingStatus: true });
  return dispatch(updateRecord({ collectionName: 'household', recordId: null, schema, values }));
};
