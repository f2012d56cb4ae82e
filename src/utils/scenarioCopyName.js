import { MAX_LENGTHS } from '../../functions/shared/limits';
import { i18n } from '../i18n';

const formatCopyName = (name) => i18n.t('common:scenarioCopy.name', { name });

/** Returns the name for the user's copy of the partner's scenario `name`, within the length limit. */
export function getScenarioCopyName(name) {
  return formatCopyName(name.slice(0, MAX_LENGTHS.scenarioName - formatCopyName('').length));
}
