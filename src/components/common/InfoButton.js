import { useTranslation } from 'react-i18next';

import { sizes } from '../../constants/theme';
import { IconButton } from './IconButton';

/** Info icon named "Explain `subject`". It occupies `size` points and has a 44 pt target. */
export function InfoButton({ subject, onPress, size = 18, color }) {
  const { t } = useTranslation('common');

  return (
    <IconButton
      icon="information-outline"
      iconSize={size}
      color={color}
      label={t('explain', { subject })}
      onPress={onPress}
      style={{ margin: (size - sizes.touchTarget) / 2 }}
    />
  );
}
