import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { searchOptions } from '../../utils/searchOptions';
import { AppText, Icon, OptionSheet, Touchable } from '../common';
import { useAppTheme } from '../theme/useAppTheme';
import { FIELD_MAX_FONT_SCALE, FIELD_TEXT_STYLE, FieldFrame } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';
import { useField } from './useField';

/**
 * One of `options`, `[{ value, label, description, icon, keyword }]`, chosen in a sheet.
 * `searchLabel` adds a search box, which matches `label` and `keyword`.
 */
export function SelectField({ name, label, options, searchLabel, ...messageProps }) {
  const { t } = useTranslation('forms');
  const { colors } = useAppTheme();
  const { viewRef, value, onChange, error } = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? t('select.placeholder');
  const matches = searchOptions(options, query);

  function openSheet() {
    Keyboard.dismiss();
    setQuery('');
    setIsOpen(true);
  }

  function selectValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame ref={viewRef} label={label} error={error} isFocused={isOpen} {...messageProps}>
      <Touchable
        label={label}
        aria-valuetext={displayText}
        aria-expanded={isOpen}
        feedback="fade"
        onPress={openSheet}
        style={[
          styles.control,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          error && { borderColor: colors.signalRed, borderWidth: 2 },
        ]}
      >
        <AppText
          color={selectedOption ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={FIELD_MAX_FONT_SCALE}
          style={[FIELD_TEXT_STYLE, styles.value]}
        >
          {displayText}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={matches.map(({ keyword, ...option }) => option)}
        selectedValue={value ?? null}
        onSelect={selectValue}
        header={
          searchLabel && (
            <OutlinedInput
              label={searchLabel}
              onChangeText={setQuery}
              onSubmitEditing={() => query && matches[0] && selectValue(matches[0].value)}
              hint={matches.length === 0 ? t('select.noMatches', { query }) : undefined}
              autoCorrect={false}
              returnKeyType="done"
            />
          )
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg - 1,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  value: { flex: 1 },
});
