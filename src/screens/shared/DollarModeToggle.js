import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../components/common';
import { selectDollarMode, setDollarMode } from '../../store';

const DOLLAR_MODES = ['today', 'future'];

/** Switches the whole app between today's and future dollars. */
export const DollarModeToggle = memo(function DollarModeToggle({ isWide }) {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();

  return (
    <SegmentedControl
      label={t('dollars.label')}
      options={DOLLAR_MODES.map((value) => ({ value, label: t(`dollars.option.${value}`) }))}
      value={useSelector(selectDollarMode)}
      onChange={(mode) => dispatch(setDollarMode(mode))}
      isWide={isWide}
    />
  );
});
