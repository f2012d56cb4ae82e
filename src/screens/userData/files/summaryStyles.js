import { lightColors as colors } from '../../../constants/theme';
import { markup } from './markup';

// Android takes the margins from @page, and iOS from the share service.
export const SUMMARY_STYLES = markup`<style>
  @page { size: letter; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 11px/1.4 -apple-system, system-ui, Roboto, sans-serif; overflow-wrap: anywhere; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 26px; line-height: 1.2; margin: 4px 0; }
  h2 { display: flex; justify-content: space-between; align-items: baseline; margin: 14px 0 5px; font-size: 14px; break-after: avoid; }
  small { color: ${colors.textSecondary}; font-size: 10px; font-weight: 400; }
  svg { display: block; width: 100%; }
  header { display: flex; align-items: center; gap: 24px; padding: 18px 22px; border-radius: 16px; color: ${colors.onGradient}; background: linear-gradient(135deg, ${colors.gradientStart}, ${colors.gradientEnd}); }
  header .title { flex: 1; }
  header .outcome { flex: none; text-align: right; }
  .signal { display: inline-block; margin-bottom: 5px; padding: 4px 14px; border-radius: 99px; font-size: 15px; font-weight: 700; }
  .note { margin-top: 8px; padding: 7px 12px; border-radius: 10px; background: ${colors.primaryContainer}; break-inside: avoid; }
  .note.warning { color: ${colors.signalYellow}; background: ${colors.signalYellowContainer}; font-weight: 600; }
  .figures { display: flex; gap: 8px; margin-top: 10px; }
  .figure { flex: 1; padding: 9px 12px; border-radius: 12px; background: ${colors.background}; }
  .figure strong { display: block; font-size: 19px; line-height: 1.25; }
  .compact { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 2px 6px; border-bottom: 1px solid ${colors.divider}; text-align: left; overflow-wrap: break-word; }
  th { color: ${colors.textSecondary}; background: ${colors.background}; font-weight: 600; vertical-align: bottom; }
  td:first-child { overflow-wrap: anywhere; }
  .numeric { text-align: right; }
  td.numeric { white-space: nowrap; }
  .pairs { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; column-gap: 20px; }
  .pairs p { display: flex; justify-content: space-between; gap: 8px; padding: 2px 0; border-bottom: 1px solid ${colors.divider}; }
  .pairs span { color: ${colors.textSecondary}; }
  .pairs strong { flex: none; }
  .legend { display: flex; justify-content: center; gap: 16px; font-size: 10px; font-weight: 600; }
  .total td, .pairs strong, .annual td:last-child { font-weight: 600; }
  .annual th, .annual td { padding: 1px 0.4em; line-height: 1.2; white-space: nowrap; }
  .annual th { white-space: normal; }
  .annual .milestone td { color: ${colors.primary}; background: ${colors.primaryContainer}; white-space: normal; }
  footer { margin-top: 10px; color: ${colors.textSecondary}; font-size: 9px; break-inside: avoid; }
</style>`;
