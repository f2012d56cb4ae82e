import { StyleSheet } from 'react-native';

import { AppText, InsetPanel, LineIcon } from '../../components/common';
import { spacing } from '../../constants/theme';

// Searches from the end, since the sentence starts with a name that may contain an emphasis.
function renderEmphasized(text, emphases) {
  if (emphases.length === 0) return text;
  const emphasis = emphases.at(-1);
  const index = text.lastIndexOf(emphasis);

  return (
    <>
      {renderEmphasized(text.slice(0, index), emphases.slice(0, -1))}
      <AppText variant="bodyStrong">{emphasis}</AppText>
      {text.slice(index + emphasis.length)}
    </>
  );
}

/** Takes the result of `describeTradeOff` as props. */
export function TradeOffPanel({ text, emphases }) {
  return (
    <InsetPanel color="primaryContainer" style={styles.panel}>
      <LineIcon name="scale-balance" size={22} color="primary" />
      <AppText style={styles.text}>{renderEmphasized(text, emphases)}</AppText>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
